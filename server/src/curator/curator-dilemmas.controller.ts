import {
  Body,
  Controller,
  Delete,
  Get,
  HttpCode,
  HttpStatus,
  Post,
  Put,
  Query,
  UseGuards,
} from '@nestjs/common';
import {
  ApiCreatedResponse,
  ApiNoContentResponse,
  ApiOkResponse,
  ApiOperation,
} from '@nestjs/swagger';
import { CuratorDilemmasService } from './curator-dilemmas.service.js';
import { CuratorGuard } from './curator.guard.js';
import {
  type CreateDilemmaRequest,
  createDilemmaSchema,
  type CuratorDilemma,
  curatorDilemmaSchema,
  type DilemmaQuery,
  dilemmaQuerySchema,
  type UpdateDilemmaRequest,
  updateDilemmaSchema,
} from './curator.schemas.js';
import { IdParam } from './id-param.decorator.js';

@Controller('curator/dilemmas')
@UseGuards(CuratorGuard)
export class CuratorDilemmasController {
  constructor(private readonly dilemmasService: CuratorDilemmasService) {}

  @Get()
  @ApiOperation({ summary: 'List dilemmas of every status, in display order within each title' })
  @ApiOkResponse({ standardSchema: curatorDilemmaSchema.array() })
  listDilemmas(
    @Query({ schema: dilemmaQuerySchema }) query: DilemmaQuery,
  ): Promise<CuratorDilemma[]> {
    return this.dilemmasService.listDilemmas(query);
  }

  @Get(':id')
  @ApiOperation({ summary: 'Get a dilemma of any status' })
  @ApiOkResponse({ standardSchema: curatorDilemmaSchema })
  getDilemma(@IdParam() id: string): Promise<CuratorDilemma> {
    return this.dilemmasService.getDilemma(id);
  }

  @Post()
  @ApiOperation({ summary: 'Create a dilemma, by default as a draft' })
  @ApiCreatedResponse({ standardSchema: curatorDilemmaSchema })
  createDilemma(
    @Body({ schema: createDilemmaSchema }) body: CreateDilemmaRequest,
  ): Promise<CuratorDilemma> {
    return this.dilemmasService.createDilemma(body);
  }

  @Put(':id')
  @ApiOperation({ summary: 'Save a dilemma; once it has votes, its set of options is fixed' })
  @ApiOkResponse({ standardSchema: curatorDilemmaSchema })
  updateDilemma(
    @IdParam() id: string,
    @Body({ schema: updateDilemmaSchema }) body: UpdateDilemmaRequest,
  ): Promise<CuratorDilemma> {
    return this.dilemmasService.updateDilemma(id, body);
  }

  @Post(':id/publish')
  @HttpCode(HttpStatus.OK)
  @ApiOperation({ summary: 'Publish a draft or retired dilemma, and its title if that is a draft' })
  @ApiOkResponse({ standardSchema: curatorDilemmaSchema })
  publishDilemma(@IdParam() id: string): Promise<CuratorDilemma> {
    return this.dilemmasService.updateDilemma(id, { status: 'published' });
  }

  @Post(':id/retire')
  @HttpCode(HttpStatus.OK)
  @ApiOperation({ summary: 'Retire a published dilemma; its votes still count in profiles' })
  @ApiOkResponse({ standardSchema: curatorDilemmaSchema })
  retireDilemma(@IdParam() id: string): Promise<CuratorDilemma> {
    return this.dilemmasService.updateDilemma(id, { status: 'retired' });
  }

  @Delete(':id')
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiOperation({ summary: 'Delete a dilemma, unless it has votes' })
  @ApiNoContentResponse()
  deleteDilemma(@IdParam() id: string): Promise<void> {
    return this.dilemmasService.deleteDilemma(id);
  }
}
