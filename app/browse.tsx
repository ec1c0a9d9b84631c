export { BrowseScreen as default } from '@/components/songs/BrowseScreen';
