export { JellyScreen as default } from '../../features/room/jelly/JellyScreen';
