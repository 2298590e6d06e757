import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useText } from '@/i18n';
import { Badge } from '@/ui/badge';
import { IconButton } from '@/ui/button';
import { ArrowLeft, CircleCheck, RotateCw, TriangleAlert, X } from '@/ui/icons';
import { Picture } from '@/ui/picture';
import { Icon } from '@/ui/text';
import { radius, useColors } from '@/ui/theme';
import { Touch } from '@/ui/touch';
import { isPending, type Upload } from './use-uploads';

export const TILE_SIZE = 92;

interface PhotoTileProps {
  slot: string;
  upload?: Upload;
  nth: number;
  isCover: boolean;
  onRemove(): void;
  onRetry(localUri: string): void;
  onMoveEarlier?(): void;
}

export function PhotoTile({ slot, upload, nth, isCover, onRemove, onRetry, onMoveEarlier }: PhotoTileProps) {
  const { t } = useText();
  const colors = useColors();
  const pending = isPending(slot);
  const url = upload?.localUri ?? (pending ? undefined : slot);
  const label = t('photos.photo', { nth });
  // A private photo's link expires in a draft, and a browser cannot draw HEIC. The upload is good all the same.
  const [unseenUrl, setUnseenUrl] = useState<string>();
  const isUnseen = url !== undefined && url === unseenUrl;
  const corners = [
    { icon: X, action: t('photos.remove', { nth }), onPress: onRemove, place: styles.topRight },
    { icon: ArrowLeft, action: t('photos.moveEarlier', { nth }), onPress: onMoveEarlier, place: styles.bottomLeft },
  ];

  return (
    <View style={styles.tile}>
      {url && !isUnseen && (
        <Picture url={url} label={label} style={StyleSheet.absoluteFill} onError={() => setUnseenUrl(url)} />
      )}
      {isUnseen && !pending && (
        <View
          role="img"
          aria-label={label}
          style={[StyleSheet.absoluteFill, styles.veil, { backgroundColor: colors.successTint }]}
        >
          <Icon icon={CircleCheck} color="success" size={28} />
        </View>
      )}
      {pending && (
        <View style={[StyleSheet.absoluteFill, styles.veil, { backgroundColor: colors.scrim }]}>
          {!upload ? (
            <Icon icon={TriangleAlert} color="onBrand" />
          ) : upload.failure ? (
            <IconButton
              icon={RotateCw}
              color="onBrand"
              label={t('photos.retry', { nth })}
              onPress={() => onRetry(upload.localUri)}
            />
          ) : (
            <View
              role="progressbar"
              aria-label={t('photos.uploading', { nth })}
              aria-valuenow={Math.round(upload.progress * 100)}
              style={[styles.track, { backgroundColor: colors.outline }]}
            >
              <View
                style={{
                  width: `${Math.max(upload.progress, 0.05) * 100}%`,
                  height: 6,
                  backgroundColor: colors.onBrand,
                }}
              />
            </View>
          )}
        </View>
      )}
      {isCover && !pending && (
        <View style={styles.cover}>
          <Badge label={t('photos.cover')} tone="info" />
        </View>
      )}
      {corners.map(
        ({ icon, action, onPress, place }) =>
          onPress && (
            <Touch key={action} aria-label={action} onPress={onPress} style={[styles.corner, place]}>
              <View style={[styles.knob, { backgroundColor: colors.scrim }]}>
                <Icon icon={icon} color="onBrand" size={16} />
              </View>
            </Touch>
          ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { width: TILE_SIZE, height: TILE_SIZE, borderRadius: radius.control, overflow: 'hidden' },
  veil: { alignItems: 'center', justifyContent: 'center' },
  track: { width: 64, borderRadius: 3, overflow: 'hidden' },
  cover: { position: 'absolute', left: 4, bottom: 4 },
  corner: { position: 'absolute', width: 44, height: 44, padding: 4 },
  topRight: { top: 0, right: 0, alignItems: 'flex-end' },
  bottomLeft: { bottom: 0, left: 0, alignItems: 'flex-start', justifyContent: 'flex-end' },
  knob: { padding: 5, borderRadius: radius.round },
});
