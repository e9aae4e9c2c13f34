import {
  fields,
  westernDigits,
  type ImportedParty,
  type ImportedPartyValues,
  type ImportKind,
  type ImportNote,
  type Party,
} from '@butcher/domain';
import { actionFor, importedId, nameKey, replacedValues } from './matching';
import type { RowReader } from './rowReader';

/** Enough to tell two people apart, and the same with or without the country's code or the first zero. */
const PHONE_ENDING = 7;

const phoneKey = (phone: string | null | undefined): string =>
  westernDigits(phone ?? '')
    .replace(/\D/g, '')
    .slice(-PHONE_ENDING);

/** Those of one name, by phone number. */
type Namesakes<Value> = Map<string, Map<string, Value>>;

function enter<Value>(namesakes: Namesakes<Value>, name: string, phone: string, value: Value): void {
  namesakes.set(name, (namesakes.get(name) ?? new Map<string, Value>()).set(phone, value));
}

/** Two of one name are the same person unless their phone numbers differ. */
function samePerson<Value>(namesakes: Namesakes<Value>, name: string, phone: string): Value | undefined {
  const byPhone = namesakes.get(name);
  return byPhone?.get(phone) ?? (phone ? byPhone?.get('') : byPhone?.values().next().value);
}

/** Says, row by row, what a list of customers or suppliers would do to the books. */
export class PartyPlanner {
  private readonly byId: Map<string, Party>;
  private readonly known: Namesakes<Party> = new Map();
  private readonly firstRows: Namesakes<number> = new Map();
  private readonly matchedIds = new Set<string>();

  constructor(
    private readonly businessId: string,
    private readonly kind: ImportKind,
    parties: Party[],
    /** Accounts with more than an opening balance. */
    private readonly usedIds: Set<string>,
    private readonly closedThroughDay: string | null,
  ) {
    this.byId = new Map(parties.map((party) => [party.id, party]));
    for (const party of parties) enter(this.known, nameKey(party.name), phoneKey(party.phone), party);
  }

  plan(row: RowReader): ImportedParty {
    const name = row.text('name') ?? row.fail('name', 'empty');
    const phone = row.digits('phone', fields.phone);
    const debtMinor = row.money('balance', fields.signedMoney);
    const keys = [nameKey(name), phoneKey(phone)] as const;

    const firstRow = samePerson(this.firstRows, ...keys);
    if (firstRow) row.fail('name', 'repeated', firstRow);
    const namesakes = this.known.get(keys[0]);
    if (!keys[1] && namesakes && namesakes.size > 1 && !namesakes.has('')) row.fail('name', 'namesakes');
    const newId = importedId(this.businessId, this.kind, keys.join(' '));
    const present = [samePerson(this.known, ...keys), this.byId.get(newId)].find(
      (party) => party && !this.matchedIds.has(party.id),
    );
    const id = present?.id ?? newId;
    enter(this.firstRows, ...keys, row.number);
    this.matchedIds.add(id);

    const isClosed = !!present?.openingDay && present.openingDay <= (this.closedThroughDay ?? '');
    // The file's figure may already include what has since been recorded here, which would then count twice.
    const whyKept = this.usedIds.has(id) ? 'accountInUse' : isClosed && 'openingClosed';
    const values: ImportedPartyValues = {
      phone: present?.phone && phoneKey(present.phone) === keys[1] ? present.phone : phone,
      openingBalanceMinor: whyKept ? undefined : debtMinor,
    };
    const before = replacedValues(present, values);
    const notes: (ImportNote | false | undefined)[] = [
      debtMinor !== undefined && debtMinor !== present?.openingBalanceMinor && whyKept,
      row.isNumberCell('phone') && 'phoneAsNumber',
      present?.archived && 'archived',
    ];
    const action = actionFor(present, Object.keys(before).length > 0);
    return {
      row: row.number,
      id,
      name: present?.name ?? name,
      action,
      ...values,
      before,
      notes: notes.filter((note) => !!note),
    };
  }
}
