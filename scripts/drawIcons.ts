import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import { runCommand } from './runCommand';

const draw = (name: string, size: number, svg: string) =>
  sharp(Buffer.from(svg), { density: 1200 }).resize(size).png().toFile(`assets/images/${name}.png`);

runCommand(async () => {
  const mark = await readFile('assets/mark.svg', 'utf8');
  await draw('splash', 512, mark);
  await draw('favicon', 96, mark);
  // iOS rounds the corners itself.
  await draw('icon', 1024, mark.replace(' rx="16"', ''));
  // Android lays this over a plain background and crops it to the middle two thirds.
  await draw('adaptive-icon', 1024, mark.replace(/<rect[^>]*>/, '').replace('0 0 64 64', '-16 -16 96 96'));
});
