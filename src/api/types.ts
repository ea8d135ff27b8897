import type { components } from './schema';

export type Schemas = components['schemas'];

export type Page<Item> = { items: Item[]; nextCursor: string | null };

export type Role = 'customer' | 'cook';
