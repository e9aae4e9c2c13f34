/** How many of a business's movements one transaction of costing spans. Other businesses wait for one at most. */
export const SLICE_MOVEMENTS = 2000;
