import { SAMPLE_PHOTO_SIZE } from '../sample/sampleRecords';

const TILE = 200;

const HUES = [185, 32, 135];
const walls: string[] = [];

/** A tiled wall as a base64 JPEG, in one of three colours by its index. */
export function drawSitePhoto(index: number): string {
  return (walls[index % HUES.length] ??= drawWall(HUES[index % HUES.length] as number));
}

function drawWall(hue: number): string {
  const canvas = Object.assign(document.createElement('canvas'), SAMPLE_PHOTO_SIZE);
  const pen = canvas.getContext('2d') as CanvasRenderingContext2D;
  pen.fillStyle = '#d9d5cc';
  pen.fillRect(0, 0, canvas.width, canvas.height);
  for (let y = 0; y < canvas.height; y += TILE) {
    for (let x = 0; x < canvas.width; x += TILE) {
      const lightness = 62 - (x + y) / 90 + ((x * 7 + y * 3) % 900) / 250;
      pen.fillStyle = `hsl(${hue} 20% ${lightness}%)`;
      pen.fillRect(x + 4, y + 4, TILE - 8, TILE - 8);
    }
  }
  return canvas.toDataURL('image/jpeg', 0.7).replace(/^[^,]*,/, '');
}
