const WIDTH = 2000;
const HEIGHT = 1500;
const SCENES = [
  { food: '🌮', cloth: '#F0533C' },
  { food: '🍲', cloth: '#12865F' },
  { food: '🫔', cloth: '#F2A516' },
  { food: '🥘', cloth: '#1E7BD8' },
  { food: '🍮', cloth: '#D9468F' },
] as const;

let photoCount = 0;

export function createCanvasContext(width: number, height: number): CanvasRenderingContext2D {
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const context = canvas.getContext('2d');
  if (context === null) {
    throw new Error(`No 2d canvas context for width=${width}, height=${height}`);
  }
  return context;
}

/** Draws a plate on a checked tablecloth, larger than the upload limit, as a JPEG data URI. */
export function createSamplePhotoUri(): string {
  const { food, cloth } = SCENES[photoCount % SCENES.length] ?? SCENES[0];
  photoCount += 1;
  const context = createCanvasContext(WIDTH, HEIGHT);

  context.fillStyle = '#FFF4DC';
  context.fillRect(0, 0, WIDTH, HEIGHT);
  context.fillStyle = `${cloth}66`;
  for (let offset = 60; offset < WIDTH; offset += 250) {
    context.fillRect(offset, 0, 125, HEIGHT);
    context.fillRect(0, offset, WIDTH, 125);
  }

  context.shadowColor = '#0D1E1955';
  for (const { radius, color, shadowBlur } of [
    { radius: 560, color: '#FFFFFF', shadowBlur: 80 },
    { radius: 450, color: '#F7F3EA', shadowBlur: 0 },
  ]) {
    Object.assign(context, { fillStyle: color, shadowBlur });
    context.beginPath();
    context.arc(WIDTH / 2, HEIGHT / 2, radius, 0, 2 * Math.PI);
    context.fill();
  }

  Object.assign(context, { font: '560px sans-serif', textAlign: 'center', textBaseline: 'middle' });
  context.fillText(food, WIDTH / 2, HEIGHT / 2 + 40);
  return context.canvas.toDataURL('image/jpeg', 0.9);
}
