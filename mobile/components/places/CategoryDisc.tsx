import type { PlaceCategory } from '@estate/contract';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import MapPin from 'lucide-react-native/icons/map-pin';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Glyph, type GlyphShape } from '@/components/ui/Glyph';
import { corners, space, type Accent } from '@/constants/theme';
import { usePalette } from '@/lib/theme';

export const categoryLooks: Record<PlaceCategory, { glyph: GlyphShape; accent: Accent }> = {
  shop: { glyph: ShoppingBag, accent: 'success' },
  clinic: { glyph: Stethoscope, accent: 'danger' },
  school: { glyph: GraduationCap, accent: 'info' },
  other: { glyph: MapPin, accent: 'warning' },
};

interface CategoryDiscProps {
  category: PlaceCategory;
  chosen?: boolean;
}

export function CategoryDisc({ category, chosen }: CategoryDiscProps): ReactNode {
  const hues = usePalette();
  const { glyph, accent } = categoryLooks[category];
  const colours = chosen
    ? { backgroundColor: hues.brandFill, borderColor: hues.brandFill }
    : { backgroundColor: hues[`${accent}Tint`], borderColor: hues[accent] };
  return (
    <View style={[styles.disc, colours]}>
      <Glyph shape={glyph} size={18} ink={chosen ? 'onBrand' : accent} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { padding: space.sm, borderWidth: 1.5, borderRadius: corners.pill },
});
