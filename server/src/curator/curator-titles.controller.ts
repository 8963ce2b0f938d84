import {
  Body,
  Controller,
  Delete,
  Get,
  HttpCode,
  HttpStatus,
  Post,
  Put,
  Req,
  UseGuards,
} from '@nestjs/common';
import {
  ApiBody,
  ApiConsumes,
  ApiCreatedResponse,
  ApiNoContentResponse,
  ApiOkResponse,
  ApiOperation,
} from '@nestjs/swagger';
import type { FastifyRequest } from 'fastify';
import { CurrentUserId } from '../auth/current-user-id.decorator.js';
import { CuratorTitlesService } from './curator-titles.service.js';
import { CuratorGuard } from './curator.guard.js';
import {
  type CreateTitleRequest,
  createTitleSchema,
  type CuratorTitle,
  curatorTitleSchema,
  type UpdateTitleRequest,
  updateTitleSchema,
} from './curator.schemas.js';
import { IdParam } from './id-param.decorator.js';
import { readPosterUpload } from './read-poster-upload.js';

@Controller('curator/titles')
@UseGuards(CuratorGuard)
export class CuratorTitlesController {
  constructor(private readonly titlesService: CuratorTitlesService) {}

  @Get()
  @ApiOperation({ summary: 'List titles of every status, the most recently edited first' })
  @ApiOkResponse({ standardSchema: curatorTitleSchema.array() })
  listTitles(): Promise<CuratorTitle[]> {
    return this.titlesService.listTitles();
  }

  @Get(':id')
  @ApiOperation({ summary: 'Get a title of any status' })
  @ApiOkResponse({ standardSchema: curatorTitleSchema })
  getTitle(@IdParam() id: string): Promise<CuratorTitle> {
    return this.titlesService.getTitle(id);
  }

  @Post()
  @ApiOperation({ summary: 'Create a title, by default as a draft' })
  @ApiCreatedResponse({ standardSchema: curatorTitleSchema })
  createTitle(
    @CurrentUserId() userId: string,
    @Body({ schema: createTitleSchema }) body: CreateTitleRequest,
  ): Promise<CuratorTitle> {
    return this.titlesService.createTitle(userId, body);
  }

  @Put(':id')
  @ApiOperation({ summary: 'Save a title' })
  @ApiOkResponse({ standardSchema: curatorTitleSchema })
  updateTitle(
    @IdParam() id: string,
    @Body({ schema: updateTitleSchema }) body: UpdateTitleRequest,
  ): Promise<CuratorTitle> {
    return this.titlesService.updateTitle(id, body);
  }

  @Put(':id/poster')
  @ApiOperation({ summary: 'Set the poster: JPEG, PNG or WebP, up to 10 MB and 50 megapixels' })
  @ApiConsumes('multipart/form-data')
  @ApiBody({
    schema: {
      type: 'object',
      required: ['file'],
      properties: { file: { type: 'string', format: 'binary' } },
    },
  })
  @ApiOkResponse({ standardSchema: curatorTitleSchema })
  async uploadPoster(@IdParam() id: string, @Req() request: FastifyRequest): Promise<CuratorTitle> {
    return this.titlesService.setPoster(id, await readPosterUpload(request));
  }

  @Delete(':id/poster')
  @ApiOperation({ summary: 'Remove the poster' })
  @ApiOkResponse({ standardSchema: curatorTitleSchema })
  deletePoster(@IdParam() id: string): Promise<CuratorTitle> {
    return this.titlesService.setPoster(id, null);
  }

  @Post(':id/publish')
  @HttpCode(HttpStatus.OK)
  @ApiOperation({ summary: 'Publish a draft or retired title' })
  @ApiOkResponse({ standardSchema: curatorTitleSchema })
  publishTitle(@IdParam() id: string): Promise<CuratorTitle> {
    return this.titlesService.updateTitle(id, { status: 'published' });
  }

  @Post(':id/retire')
  @HttpCode(HttpStatus.OK)
  @ApiOperation({ summary: 'Retire a published title, which hides its dilemmas' })
  @ApiOkResponse({ standardSchema: curatorTitleSchema })
  retireTitle(@IdParam() id: string): Promise<CuratorTitle> {
    return this.titlesService.updateTitle(id, { status: 'retired' });
  }

  @Delete(':id')
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiOperation({ summary: 'Delete a title with its dilemmas, unless one of them has votes' })
  @ApiNoContentResponse()
  deleteTitle(@IdParam() id: string): Promise<void> {
    return this.titlesService.deleteTitle(id);
  }
}
