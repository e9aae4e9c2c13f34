import type { z } from 'zod';
import { payAdvanceBack, paySupplier, takeRepayment } from '../accounts/payments';
import { recordExpense } from '../accounts/recordExpense';
import { reverseEntry } from '../accounts/reverseEntry';
import { saveCustomer, saveSupplier } from '../accounts/saveParty';
import { resolveAlert } from '../alerts/resolveAlert';
import { deleteProduct, saveProduct } from '../catalog/productRules';
import { answerConfirmations, bookPayOut } from '../confirmations/confirmationRules';
import { closeBooks } from '../ledger/closedPeriod';
import { releaseDeposit, takeDeposit } from '../orders/depositRules';
import { cancelOrder, reopenOrder, saveOrder } from '../orders/orderRules';
import { retenderSale, voidSale } from '../sales/amendSale';
import { recordSale } from '../sales/recordSale';
import { returnSale } from '../sales/returnSale';
import { noteBaskets } from '../shifts/baskets';
import { closeShift } from '../shifts/closeShift';
import { correctShift } from '../shifts/correctShift';
import { moveDrawerCash } from '../shifts/moveDrawerCash';
import { openShift } from '../shifts/openShift';
import { recordBatch, voidBatch } from '../slaughter/batchRules';
import { convertStock } from '../slaughter/convertStock';
import { saveCutList } from '../slaughter/cutLists';
import { buyLivestock, correctLot } from '../slaughter/lotRules';
import { countStock, transferStock, wasteStock } from '../stock/adjustmentRules';
import { recordPurchase } from '../stock/recordPurchase';
import { sendVanLoad } from '../stock/sendVanLoad';
import { takeStock } from '../stock/takeStock';
import { resolveRejection } from '../sync/resolveRejection';
import { inviteMember, removeMember, renameMember } from '../team/memberRules';
import { saveBranch } from '../team/saveBranch';
import { updateSettings } from '../team/settingsRules';
import { updateBusiness } from '../team/updateBusiness';

export const RULES = {
  'business.update': updateBusiness,
  'branch.save': saveBranch,
  'member.invite': inviteMember,
  'member.rename': renameMember,
  'member.remove': removeMember,
  'settings.update': updateSettings,
  'books.close': closeBooks,
  'product.save': saveProduct,
  'product.delete': deleteProduct,
  'supplier.save': saveSupplier,
  'customer.save': saveCustomer,
  'purchase.record': recordPurchase,
  'supplier.pay': paySupplier,
  'customer.repay': takeRepayment,
  'customer.refund': payAdvanceBack,
  'order.save': saveOrder,
  'order.cancel': cancelOrder,
  'order.reopen': reopenOrder,
  'order.deposit': takeDeposit,
  'order.release': releaseDeposit,
  'livestock.buy': buyLivestock,
  'livestock.correct': correctLot,
  'cutList.save': saveCutList,
  'batch.record': recordBatch,
  'batch.void': voidBatch,
  'stock.convert': convertStock,
  'stock.waste': wasteStock,
  'stock.count': countStock,
  'stock.transfer': transferStock,
  'stock.take': takeStock,
  'stock.send': sendVanLoad,
  'shift.open': openShift,
  'shift.close': closeShift,
  'shift.correct': correctShift,
  'shift.noteBaskets': noteBaskets,
  'drawer.move': moveDrawerCash,
  'expense.record': recordExpense,
  'sale.record': recordSale,
  'sale.void': voidSale,
  'sale.retender': retenderSale,
  'sale.return': returnSale,
  'entry.reverse': reverseEntry,
  'confirmation.answer': answerConfirmations,
  'confirmation.book': bookPayOut,
  'alert.resolve': resolveAlert,
  'rejection.resolve': resolveRejection,
};

export type CommandType = keyof typeof RULES;
export type Payload<Type extends CommandType> = z.output<(typeof RULES)[Type]['schema']>;
export type Command = { [Type in CommandType]: { type: Type; payload: Payload<Type> } }[CommandType];
