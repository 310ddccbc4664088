@tailwind base;
@tailwind components;
@tailwind utilities;

/* Only a browser has these. */
body {
  background-color: theme('colors.ground');
  color-scheme: dark;
}

body :focus-visible {
  outline: 2px solid theme('colors.ink');
  outline-offset: 1px;
}

/* A covered screen keeps its size. Otherwise its list would measure every row as empty and lose its place. */
#root [style*='display: none']:has(main) {
  display: flex !important;
  visibility: hidden;
}
