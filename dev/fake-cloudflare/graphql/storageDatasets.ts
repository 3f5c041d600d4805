import type { AccountDatasets } from './dataset';

export const STORAGE_DATASETS: AccountDatasets = {};
