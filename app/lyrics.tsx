export { LyricsSheet as default } from '@/components/lyrics/LyricsSheet';
