/** A phone has no page to name. */
export function setDocument(_page: { title: string; language: string }): void {}
