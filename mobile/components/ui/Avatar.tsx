import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { avatarHues, corners, type Accent } from '@/constants/theme';
import { formatName } from '@/lib/i18n/format';
import { usePalette } from '@/lib/theme';
import { AppIcon, type IconShape } from './AppIcon';
import { ServerImage } from './ServerImage';
import { AppText } from './AppText';

interface AvatarProps {
  /** A row that is not itself a user, such as a membership, has a `userId`. */
  person: { id?: string; userId?: string; displayName: string; photoUrl?: string | null; deleted?: boolean };
  size?: number;
}

function initialsOf(name: string): string {
  const letters = name.split(' ').flatMap((word) => /[\p{L}\p{N}]/u.exec(word)?.[0] ?? []);
  return `${letters[0] ?? ''}${letters.length > 1 ? letters[letters.length - 1] : ''}`.toUpperCase();
}

function hueOf(key: string): string | undefined {
  return avatarHues[
    Array.from(key).reduce((sum, letter) => sum + letter.charCodeAt(0), 0) % avatarHues.length
  ];
}

export function Avatar({ person, size = 40 }: AvatarProps): ReactNode {
  const { displayName, photoUrl } = person;
  const backgroundColor = hueOf(person.userId ?? person.id ?? displayName);
  return (
    <View aria-hidden style={[styles.disc, { width: size, height: size, backgroundColor }]}>
      <AppText
        kind="label"
        color="onBrand"
        allowFontScaling={false}
        style={{ fontSize: size * 0.36, lineHeight: size }}
      >
        {initialsOf(formatName(person))}
      </AppText>
      {photoUrl ? <ServerImage url={photoUrl} style={StyleSheet.absoluteFill} /> : null}
    </View>
  );
}

/** Stands where an avatar would, for something that is not a person. */
export function IconDisc({
  icon,
  accent = 'brand',
  size = 40,
}: {
  icon: IconShape;
  accent?: Accent;
  size?: number;
}): ReactNode {
  const backgroundColor = usePalette()[`${accent}Tint`];
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor }]}>
      <AppIcon shape={icon} size={size / 2} color={accent} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: corners.pill, overflow: 'hidden' },
});
