import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { brandGradient, corners, type Accent } from '@/constants/theme';
import { usePalette } from '@/lib/theme';
import { Glyph, type GlyphShape } from './Glyph';
import { ServerImage } from './ServerImage';
import { Words } from './Words';

interface AvatarProps {
  person: { displayName: string; photoUrl?: string | null };
  size?: number;
}

function initialsOf(name: string): string {
  const letters = name.split(' ').flatMap((word) => /[\p{L}\p{N}]/u.exec(word)?.[0] ?? []);
  return `${letters[0] ?? ''}${letters.length > 1 ? letters[letters.length - 1] : ''}`.toUpperCase();
}

export function Avatar({ person: { displayName, photoUrl }, size = 40 }: AvatarProps): ReactNode {
  return (
    <View aria-hidden style={[styles.disc, { width: size, height: size }]}>
      <LinearGradient
        colors={brandGradient}
        locations={[0, 0.65, 1]}
        start={[0, 0]}
        end={[1, 1]}
        style={StyleSheet.absoluteFill}
      />
      <Words
        kind="label"
        ink="onBrand"
        allowFontScaling={false}
        style={{ fontSize: size * 0.36, lineHeight: size }}
      >
        {initialsOf(displayName)}
      </Words>
      {photoUrl ? <ServerImage url={photoUrl} style={StyleSheet.absoluteFill} /> : null}
    </View>
  );
}

/** Stands where an avatar would, for something that is not a person. */
export function GlyphDisc({
  glyph,
  accent = 'brand',
  size = 40,
}: {
  glyph: GlyphShape;
  accent?: Accent;
  size?: number;
}): ReactNode {
  const backgroundColor = usePalette()[`${accent}Tint`];
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor }]}>
      <Glyph shape={glyph} size={size / 2} ink={accent} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: corners.pill, overflow: 'hidden' },
});
