import { Router } from 'express';

export const createReviewRouter = () => Router();
