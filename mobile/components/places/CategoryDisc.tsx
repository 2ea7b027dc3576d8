import type { PlaceCategory } from '@estate/contract';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import MapPin from 'lucide-react-native/icons/map-pin';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppIcon, type IconShape } from '@/components/ui/AppIcon';
import { corners, space, type Accent } from '@/constants/theme';
import { usePalette } from '@/lib/theme';

export const categoryLooks: Record<PlaceCategory, { icon: IconShape; accent: Accent }> = {
  shop: { icon: ShoppingBag, accent: 'success' },
  clinic: { icon: Stethoscope, accent: 'danger' },
  school: { icon: GraduationCap, accent: 'info' },
  other: { icon: MapPin, accent: 'warning' },
};

interface CategoryDiscProps {
  category: PlaceCategory;
  chosen?: boolean;
}

export function CategoryDisc({ category, chosen }: CategoryDiscProps): ReactNode {
  const palette = usePalette();
  const { icon, accent } = categoryLooks[category];
  const colours = chosen
    ? { backgroundColor: palette.brandFill, borderColor: palette.brandFill }
    : { backgroundColor: palette[`${accent}Tint`], borderColor: palette[accent] };
  return (
    <View style={[styles.disc, colours]}>
      <AppIcon shape={icon} size={18} color={chosen ? 'onBrand' : accent} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { padding: space.sm, borderWidth: 1.5, borderRadius: corners.pill },
});
