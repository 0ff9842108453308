export interface RecommendedModel {
  name: string;
  file: string;
  /** The repository on huggingface.co that has the file. */
  repository: string;
  /** Roughly. */
  bytes: number;
  /** Whether it passes the trial, and so suggests ratings. */
  rates: boolean;
}

/** The models that `docs/drafting.md` has figures for. All are Apache-2.0. */
export const RECOMMENDED_MODELS = {
  /** For phones with 6 GB of memory or more, and browsers with WebGPU. */
  large: {
    name: 'SmolLM3-3B',
    file: 'SmolLM3-Q4_K_M.gguf',
    repository: 'ggml-org/SmolLM3-3B-GGUF',
    bytes: 1.92e9,
    rates: true,
  },
  /** For other phones. */
  medium: {
    name: 'SmolLM2-1.7B',
    file: 'smollm2-1.7b-instruct-q4_k_m.gguf',
    repository: 'HuggingFaceTB/SmolLM2-1.7B-Instruct-GGUF',
    bytes: 1.06e9,
    rates: true,
  },
  /** For browsers without WebGPU, where a larger one runs out of time. */
  small: {
    name: 'SmolLM2-360M',
    file: 'smollm2-360m-instruct-q8_0.gguf',
    repository: 'HuggingFaceTB/SmolLM2-360M-Instruct-GGUF',
    bytes: 0.39e9,
    rates: false,
  },
} as const satisfies Record<string, RecommendedModel>;
