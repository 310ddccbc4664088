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
