export { WallpaperScreen as default } from '../../features/room/wallpaper/WallpaperScreen';
