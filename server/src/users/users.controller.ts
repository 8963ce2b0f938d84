import { Body, Controller, Delete, Get, HttpCode, HttpStatus, Put } from '@nestjs/common';
import { ApiNoContentResponse, ApiOkResponse, ApiOperation } from '@nestjs/swagger';
import { CurrentUserId } from '../auth/current-user-id.decorator.js';
import {
  demographicsRequestSchema,
  localeRequestSchema,
  meSchema,
  type DemographicsRequest,
  type LocaleRequest,
  type Me,
} from './users.schemas.js';
import { UsersService } from './users.service.js';

@Controller('me')
export class UsersController {
  constructor(private readonly service: UsersService) {}

  @Get()
  @ApiOperation({ summary: 'Get the account' })
  @ApiOkResponse({ standardSchema: meSchema })
  getMe(@CurrentUserId() userId: string): Promise<Me> {
    return this.service.getMe(userId);
  }

  @Put('locale')
  @ApiOperation({ summary: 'Set the language of e-mail messages' })
  @ApiOkResponse({ standardSchema: meSchema })
  updateLocale(
    @CurrentUserId() userId: string,
    @Body({ schema: localeRequestSchema }) body: LocaleRequest,
  ): Promise<Me> {
    return this.service.updateLocale(userId, body.locale);
  }

  @Put('demographics')
  @ApiOperation({ summary: 'Set the age band and country unless newer ones exist; move tallies' })
  @ApiOkResponse({ standardSchema: meSchema })
  updateDemographics(
    @CurrentUserId() userId: string,
    @Body({ schema: demographicsRequestSchema }) body: DemographicsRequest,
  ): Promise<Me> {
    return this.service.updateDemographics(userId, body);
  }

  @Delete()
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiOperation({ summary: 'Delete the account with its votes, tokens and e-mail address' })
  @ApiNoContentResponse()
  deleteMe(@CurrentUserId() userId: string): Promise<void> {
    return this.service.deleteUser(userId);
  }
}
