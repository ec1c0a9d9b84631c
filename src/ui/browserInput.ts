import type { ViewProps } from 'react-native';

// Only a browser needs these mendings; see the web twin.
export const mouseSelectionProps: ViewProps = {};
export const rowOrderProps: ViewProps = {};
