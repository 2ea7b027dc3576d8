import 'dayjs/locale/es';

export { es as catalogue } from '@estate/contract/src/wording/es';
