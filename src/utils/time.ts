import { millisecondsInMinute, millisecondsInSecond } from 'date-fns/constants';

function padNumber(value: number): string {
  return String(value).padStart(2, '0');
}

/** Rounds up, so time that is still left never reads as zero. */
export function formatDuration(durationMs: number): string {
  const totalMinutes = Math.max(0, Math.ceil(durationMs / millisecondsInMinute));
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

export function formatCountdown(remainingMs: number): string {
  const totalSeconds = Math.max(0, Math.ceil(remainingMs / millisecondsInSecond));
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = padNumber(totalSeconds % 60);
  return hours === 0 ? `${minutes}:${seconds}` : `${hours}:${padNumber(minutes)}:${seconds}`;
}
