import { Router } from 'express';

export const createMediaRouter = () => Router();
