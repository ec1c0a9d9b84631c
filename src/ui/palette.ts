export type ColourRole = 'paper' | 'wash' | 'rule' | 'ink' | 'quiet' | 'accent';
export type Palette = Readonly<Record<ColourRole, string>>;
export type Scheme = 'light' | 'dark';

export const PALETTES: Readonly<Record<Scheme, Palette>> = {
  light: {
    paper: '#FAF5EA',
    wash: '#F0E7D5',
    rule: '#DDD1BA',
    ink: '#221B15',
    quiet: '#695C4E',
    accent: '#A23B1E',
  },
  dark: {
    paper: '#191512',
    wash: '#29231E',
    rule: '#40372F',
    ink: '#EFE6D6',
    quiet: '#B0A390',
    accent: '#E8906B',
  },
};
