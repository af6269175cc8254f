@tailwind base;
@tailwind components;
@tailwind utilities;

/* Unlike a phone, a browser will not shrink a text below its longest word, which pushes its neighbours out of a row. */
@layer base {
  .flex-1,
  .shrink {
    min-width: 0;
  }
}
