export const RECOMMENDED = {
  name: 'Qwen3-1.7B-Q4_K_M.gguf',
  bytes: 1.1e9,
  page: 'huggingface.co/unsloth/Qwen3-1.7B-GGUF',
} as const;

export function formatSize(bytes: number): string {
  return bytes >= 999.5e6 ? `${(bytes / 1e9).toFixed(1)} GB` : `${Math.ceil(bytes / 1e6)} MB`;
}
