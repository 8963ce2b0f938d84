import { Module } from '@nestjs/common';
import { CuratorDilemmasController } from './curator-dilemmas.controller.js';
import { CuratorDilemmasService } from './curator-dilemmas.service.js';
import { CuratorTitlesController } from './curator-titles.controller.js';
import { CuratorTitlesService } from './curator-titles.service.js';

@Module({
  controllers: [CuratorTitlesController, CuratorDilemmasController],
  providers: [CuratorTitlesService, CuratorDilemmasService],
})
export class CuratorModule {}
