export { TagsScreen as default } from '../../features/settings/tags/TagsScreen';
