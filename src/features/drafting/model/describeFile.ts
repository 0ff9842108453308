import type { ModelFile } from '../device/types';

export const RECOMMENDED = {
  name: 'Qwen3-1.7B-Q4_K_M.gguf',
  bytes: 1.1e9,
  page: 'huggingface.co/unsloth/Qwen3-1.7B-GGUF',
} as const;

/** About what a model of a billion parameters takes at four bits. */
const SMALL_BYTES = 650e6;

/** The one model of this size that was measured rated no better than chance. */
export function isSmall({ bytes }: ModelFile): boolean {
  return bytes < SMALL_BYTES;
}

export function formatSize(bytes: number): string {
  return bytes >= 999.5e6 ? `${(bytes / 1e9).toFixed(1)} GB` : `${Math.ceil(bytes / 1e6)} MB`;
}
