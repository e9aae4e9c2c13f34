/** About how many movements one transaction of costing walks. Other businesses wait for one at most. */
export const SLICE_MOVEMENTS = 1000;
