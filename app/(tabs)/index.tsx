export { SongsScreen as default } from '@/components/songs/SongsScreen';
