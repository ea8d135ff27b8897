export interface TestAccount {
  /** The development server accepts `dev:<subject>` as an ID token. */
  subject: string;
  displayName: string | null;
}

interface SeededAccount extends TestAccount {
  displayName: string;
  role: 'customer' | 'cook';
}

export const SEEDED_ACCOUNTS: SeededAccount[] = [
  { subject: 'lucia', displayName: 'Lucía Hernández', role: 'customer' },
  { subject: 'mateo', displayName: 'Mateo Ríos', role: 'customer' },
  { subject: 'carmen', displayName: 'Doña Carmen', role: 'cook' },
  { subject: 'rosa', displayName: 'Rosa Martínez', role: 'cook' },
];

/** The centre of Narvarte, Mexico City, where the seeded kitchens are. */
export const SEED_CENTER = { lat: 19.3953, lng: -99.155 };

export function createNewAccount(): TestAccount {
  return { subject: `new-${Math.random().toString(36).slice(2, 10)}`, displayName: null };
}
