import { defineConfig } from 'vitest/config';

// The first test to need the figure sculpts it.
export default defineConfig({ test: { testTimeout: 120_000 } });
