export { PlaylistsScreen as default } from '@/components/lists/PlaylistsScreen';
