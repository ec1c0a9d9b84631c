// Only a browser needs these mendings; see the web twin.
export const mouseSelectionProps = {};
export const rowOrderProps = {};
