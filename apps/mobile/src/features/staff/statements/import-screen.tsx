import { describeLineProblem, isRefusal, limits, Refusal } from '@tackle/core';
import { useText } from '@/i18n';
import { Button } from '@/ui/button';
import { CircleAlert, CircleCheck, FileUp } from '@/ui/icons';
import { Card } from '@/ui/layout';
import { goBack } from '@/ui/navigation';
import { Notice } from '@/ui/notice';
import { Body, BottomBar, Screen } from '@/ui/screen';
import { CardsSkeleton, Empty } from '@/ui/states';
import { Text } from '@/ui/text';
import { StaffOnly } from '../staff-only';
import { newDepositCount, Preview } from './preview';
import { useImport } from './use-import';

const QUEUE = '/staff/payments';
const megabytes = limits.sheetBytes / 1024 / 1024;

function UnreadableLines({ error }: { error: unknown }) {
  const { language } = useText();
  const lines = (error instanceof Refusal && error.data.lines) || [];
  if (lines.length === 0) return null;
  return (
    <Card gap={6} role="list">
      {[...new Set(lines.map((line) => describeLineProblem(line, language)))].map((text) => (
        <Text key={text} role="listitem" selectable>
          {text}
        </Text>
      ))}
    </Card>
  );
}

function Import() {
  const { t, errorText } = useText();
  const { step, choose, preview, commit } = useImport();
  const another = <Button label={t('statements.another')} onPress={choose} />;

  switch (step.name) {
    case 'choosing':
      return (
        <Body>
          <Empty icon={FileUp} title={t('statements.chooseTitle')} text={t('statements.chooseText', { megabytes })}>
            <Button kind="main" label={t('statements.choose')} onPress={choose} />
          </Empty>
        </Body>
      );
    case 'reading':
      return (
        <Body>
          <Notice text={t('statements.reading', { name: step.file.name })} />
          <CardsSkeleton />
        </Body>
      );
    case 'refused': {
      const { error } = step;
      const isNotUtf8 = isRefusal(error, 'SHEET_NOT_UTF8');
      return (
        <Body>
          <Empty
            icon={CircleAlert}
            tone="danger"
            title={t('statements.refused', { name: step.file.name })}
            text={isNotUtf8 ? t('statements.notUtf8') : errorText(error)}
          >
            {isNotUtf8 && (
              <Button
                kind="main"
                label={t('statements.readAsThai')}
                onPress={() => preview({ ...step, encoding: 'windows-874' })}
              />
            )}
            {another}
          </Empty>
          <UnreadableLines error={error} />
        </Body>
      );
    }
    case 'imported':
      return (
        <Body>
          <Empty
            icon={CircleCheck}
            tone="success"
            title={t('statements.imported')}
            text={t('statements.importedText', {
              deposits: newDepositCount(step.result),
              withdrawals: step.result.newWithdrawalCount,
            })}
          >
            <Button
              kind="main"
              label={t('statements.done')}
              onPress={() => goBack(QUEUE)}
              style={{ alignSelf: 'stretch' }}
            />
            {another}
          </Empty>
        </Body>
      );
    default: {
      const importing = step.name === 'importing';
      return (
        <>
          <Preview fileName={step.file.name} result={step.result}>
            {!importing && another}
          </Preview>
          <BottomBar>
            {importing && <Notice text={t('statements.importing')} />}
            {step.error !== undefined && (
              <Notice tone="danger" text={`${errorText(step.error)} ${t('statements.safeToRepeat')}`} />
            )}
            <Button kind="main" label={t('statements.commit')} onPress={commit} busy={importing} />
          </BottomBar>
        </>
      );
    }
  }
}

export function ImportScreen() {
  return (
    <Screen title={useText().t('statements.title')} backTo={QUEUE}>
      <StaffOnly>
        <Import />
      </StaffOnly>
    </Screen>
  );
}
