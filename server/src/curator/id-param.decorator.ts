import { Param } from '@nestjs/common';
import { idSchema } from '../validation/common.schemas.js';

export const IdParam = () => Param('id', { schema: idSchema });
