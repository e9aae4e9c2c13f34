import type { Command, Payload } from '../books/commands';
import { LIMITS } from '../books/limits';
import type { AnimalType, CATEGORIES, CutList, Unit } from '../models';

/** By the keys of their names. By-products are what is not part of the carcass. */
const USUAL = {
  sheep: {
    category: 'lamb',
    cuts: ['lambLeg', 'lambShoulder', 'lambChops', 'lambLoin', 'lambNeck', 'lambShank', 'lambMince', 'tailFat'],
    byProducts: ['lambLiver', 'lambHeartKidneys', 'lambHead', 'lambTrotters'],
  },
  goat: {
    category: 'goat',
    cuts: ['goatLeg', 'goatShoulder', 'goatRibs', 'goatNeck', 'goatOnBone'],
    byProducts: ['goatLiver', 'goatHead'],
  },
  cattle: {
    category: 'beef',
    cuts: ['beefFillet', 'beefSteak', 'beefBoneless', 'beefOnBone', 'beefRibs', 'beefShank', 'beefMince', 'beefBones'],
    byProducts: ['beefLiver', 'beefHeartKidneys', 'beefTripe'],
  },
  camel: {
    category: 'camel',
    cuts: ['camelBoneless', 'camelOnBone', 'camelRibs', 'camelMince', 'camelHump'],
    byProducts: ['camelLiver'],
  },
  poultry: {
    category: 'poultry',
    cuts: ['wholeChicken', 'chickenBreast', 'chickenLegs', 'chickenWings'],
    byProducts: ['chickenLiver', 'chickenGizzards'],
  },
} as const satisfies Record<AnimalType, object>;

type CutKey = (typeof USUAL)[AnimalType]['cuts' | 'byProducts'][number];

const BY_THE_PIECE: CutKey[] = ['lambHead', 'lambTrotters', 'goatHead'];

export interface StarterCut {
  key: CutKey;
  animal: AnimalType;
  unit: Unit;
  category: (typeof CATEGORIES)[number];
  byProduct: boolean;
}

export function starterCutsOf(animal: AnimalType): StarterCut[] {
  const { category, cuts, byProducts } = USUAL[animal];
  const cut = (key: CutKey, byProduct: boolean): StarterCut => ({
    key,
    animal,
    unit: BY_THE_PIECE.includes(key) ? 'piece' : 'kg',
    category: byProduct ? 'offal' : category,
    byProduct,
  });
  return [...cuts.map((key) => cut(key, false)), ...byProducts.map((key) => cut(key, true))];
}

/** One that has no price is on the shop's list already. */
export type ChosenCut = StarterCut & { id: string; name: string; priceMinor?: number };

/** The new products, then a cut list for each animal that has gained one. The cuts that it has already stay first. */
export function starterCommands(chosen: ChosenCut[], lists: ReadonlyMap<string, CutList>): RepeatableCommand[] {
  const added = chosen.filter(({ priceMinor }) => priceMinor !== undefined);
  function cutsOf(animal: AnimalType): Payload<'cutList.save'>['cuts'] {
    const kept = lists.get(animal)?.cuts ?? [];
    const joining = chosen.filter(
      (cut) => cut.animal === animal && !kept.some(({ productId }) => productId === cut.id),
    );
    return [...kept, ...joining.map(({ id, byProduct }) => ({ productId: id, byProduct }))].slice(0, LIMITS.lines);
  }
  return [
    ...added.map(({ id, name, unit, priceMinor, category }): RepeatableCommand => ({
      type: 'product.save',
      payload: { id, name, unit, priceMinor, category },
    })),
    ...[...new Set(added.map(({ animal }) => animal))].map((id): RepeatableCommand => ({
      type: 'cutList.save',
      payload: { id, cuts: cutsOf(id) },
    })),
  ];
}

/** Booked twice, it leaves the books as it does once. */
export type RepeatableCommand = Extract<Command, { type: 'product.save' | 'cutList.save' }>;
