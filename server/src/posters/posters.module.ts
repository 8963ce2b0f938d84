import { Module } from '@nestjs/common';
import { PostersController } from './posters.controller.js';

@Module({ controllers: [PostersController] })
export class PostersModule {}
