import { worksIn, type Payload } from '@butcher/domain';
import type { Phone } from '../world/phone';
import { SUPPLIER_NAME } from '../world/world';

// Spelt out here, so that a slip in the product's own list of what a cashier sees cannot hide itself.
const OWNERS_ONLY = new RegExp(
  [
    '[cC]ostMinor|cogsMinor|valueMinor|minYieldPct|maxVoidsPerShift|wasteAlertPct|supplierId',
    '"(suppliers|supplierEntries|batches|purchases|alerts|dayTotals)"',
    SUPPLIER_NAME,
  ].join('|'),
);

const NOT_FOR_MANAGERS =
  /cogsMinor|maxVoidsPerShift|openingBalanceMinor|"(supplierEntries|alerts|dayTotals|corrections)"/;

/** What must hold at every moment, not only once the network has healed. */
export function watchPhone(phone: Phone, otherUserIds: string[], fail: (problem: string) => void): void {
  if (phone.session?.role === 'manager') {
    phone.onWrite = (value) => {
      const forbidden = NOT_FOR_MANAGERS.exec(value)?.[0];
      if (forbidden) fail(`Forbidden: ${phone.email} stored ${forbidden}`);
    };
  }
  if (phone.session?.role === 'cashier') {
    phone.onWrite = (value) => {
      // A sale names whoever approved it.
      const unnamed = value.replace(/"approvedBy":"[^"]*"|"approval":\{[^}]*\}/g, '');
      const forbidden = OWNERS_ONLY.exec(value)?.[0] ?? otherUserIds.find((id) => unnamed.includes(id));
      if (forbidden) fail(`Forbidden: ${phone.email} stored ${forbidden}`);
    };
  }

  const excused = new Set<string | null>();
  phone.onShow = ({ actor, tables, queue, acknowledged, pendingCount }) => {
    if (pendingCount !== queue.filter(({ seq, rejection }) => !rejection && !acknowledged.has(seq)).length)
      fail(`Miscounted: ${phone.email} shows ${pendingCount} pending`);
    for (const { clientId, rejection } of queue) if (rejection) excused.add(clientId);
    for (const clientId of tables.rejections.rows.keys()) excused.add(clientId);
    if (tables.business.rows.size === 0) return;

    // A copy torn between two pulls, or a sale counted in both the copy and the queue, shows here.
    const sales = [...tables.sales.rows.values()];
    for (const { id, status, totals, cashierId } of tables.shifts.rows.values()) {
      if (actor.role !== 'owner' && cashierId !== actor.userId) continue;
      const listed = sales.filter(({ shiftId }) => shiftId === id).length;
      if (status === 'open' && totals.saleCount !== listed)
        fail(`Torn: ${phone.email} lists ${listed} sales in a shift that counts ${totals.saleCount}`);
    }

    for (const { clientId, type, payload, result } of phone.attempts) {
      if (type !== 'sale.record' || !result?.ok) continue;
      const { id, branchId } = payload as Payload<typeof type>;
      if (!worksIn(actor, branchId)) excused.add(clientId);
      if (!excused.has(clientId) && !tables.sales.rows.has(id)) phone.unshownSales.add(clientId);
    }
  };
}
