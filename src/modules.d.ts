// The package maps these paths to code but not to types.
declare module '@tamagui/lucide-icons/icons/*' {
  export * from '@tamagui/lucide-icons';
}
