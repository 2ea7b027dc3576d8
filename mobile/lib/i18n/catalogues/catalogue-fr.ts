import 'dayjs/locale/fr';

export { fr as catalogue } from '@estate/contract/src/wording/fr';
