// One path per icon: the package's own index adds 1.7 MB to each bundle.
export { AArrowDown } from '@tamagui/lucide-icons/icons/AArrowDown';
export { AArrowUp } from '@tamagui/lucide-icons/icons/AArrowUp';
export { ArrowDownAZ } from '@tamagui/lucide-icons/icons/ArrowDownAZ';
export { ArrowDownUp } from '@tamagui/lucide-icons/icons/ArrowDownUp';
export { ArrowDownZA } from '@tamagui/lucide-icons/icons/ArrowDownZA';
export { ArrowLeft } from '@tamagui/lucide-icons/icons/ArrowLeft';
export { BookOpen } from '@tamagui/lucide-icons/icons/BookOpen';
export { Check } from '@tamagui/lucide-icons/icons/Check';
export { ChevronLeft } from '@tamagui/lucide-icons/icons/ChevronLeft';
export { ChevronRight } from '@tamagui/lucide-icons/icons/ChevronRight';
export { Copy } from '@tamagui/lucide-icons/icons/Copy';
export { LayoutGrid } from '@tamagui/lucide-icons/icons/LayoutGrid';
export { Minus } from '@tamagui/lucide-icons/icons/Minus';
export { Plus } from '@tamagui/lucide-icons/icons/Plus';
export { Search } from '@tamagui/lucide-icons/icons/Search';
export { Settings } from '@tamagui/lucide-icons/icons/Settings';
export { Star } from '@tamagui/lucide-icons/icons/Star';
export { X } from '@tamagui/lucide-icons/icons/X';

export type Icon = typeof import('@tamagui/lucide-icons').Star;
