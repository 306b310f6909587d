import { Router } from 'express';
import { formatCount, joinParts } from '../../domain/text.js';
import { readListPage, readNewest } from '../content/paging.js';
import {
  POST_LIST,
  REVIEW_LIST,
  buildServicePostList,
  findJobReview,
  findPost,
  readSummaries,
  readVerifiedQualifications,
} from '../content/queries.js';
import { PageError } from '../errors.js';
import { renderMessagePage } from '../render.js';
import { renderPublicPage } from '../renderPublicPage.js';
import { buildPostView } from '../views/postView.js';
import { listQualificationViews } from '../views/qualificationView.js';
import { buildReviewView } from '../views/reviewView.js';
import { buildSummaryView } from '../views/summaryView.js';

const PREVIEW_COUNT = 3;
const CONTENT_SLUG_PATTERN = /^[a-z0-9-]{1,100}$/;

/** Sends a public page with the navigation and the action bar. */
const renderContentPage = (response, template, { styles = [], ...data }) =>
  renderPublicPage(response, template, {
    isFullWidth: true,
    hasActionBar: true,
    styles: ['sections', 'navigation', 'cards', ...styles],
    ...data,
  });

/** `list` is a result of `readListPage`. An empty list is a message that is not indexed. */
const renderListPage = (
  response,
  template,
  { list, path, heading, description, emptyTitle, ...data },
) => {
  const { business } = response.locals;
  if (list.records.length === 0) {
    renderMessagePage(response, {
      title: emptyTitle,
      message: `Have a job for ${business.name}?`,
      action: { label: 'Request a quote', url: `${business.url}/request` },
    });
    return;
  }
  const isFirstPage = list.search === '';
  const listUrl = `${business.url}${path}`;
  renderContentPage(response, template, {
    path: `${path}${list.search}`,
    name: isFirstPage ? heading : `${heading}, page ${list.number}`,
    description: isFirstPage
      ? description
      : `Page ${list.number}. ${description}`,
    heading,
    pager: {
      number: list.number,
      firstUrl: isFirstPage ? null : listUrl,
      nextUrl: list.nextSearch && `${listUrl}${list.nextSearch}`,
    },
    ...data,
  });
};

const showHome = async (request, response) => {
  const { locals } = response;
  const { reader, business, today } = locals;
  const [summaries, posts, reviews, qualifications] = await Promise.all([
    readSummaries(reader),
    readNewest(reader, POST_LIST, PREVIEW_COUNT),
    readNewest(reader, REVIEW_LIST, PREVIEW_COUNT),
    readVerifiedQualifications(reader),
  ]);
  renderContentPage(response, 'business', {
    description: business.description,
    styles: ['hero', 'business'],
    ...buildSummaryView(locals, summaries),
    posts: posts.map(post => buildPostView(locals, post)),
    reviews: reviews.map(review => buildReviewView(locals, review)),
    qualifications: listQualificationViews(qualifications, today),
  });
};

/** Serves all published work, or with `:service` that of one service. */
const showPostList = async ({ params, query }, response) => {
  const { locals } = response;
  const { reader, business } = locals;
  const [summaries, list] = await Promise.all([
    readSummaries(reader),
    readListPage(
      reader,
      params.service ? buildServicePostList(params.service) : POST_LIST,
      query.page,
    ),
  ]);
  const summary = buildSummaryView(locals, summaries);
  const service = summary.services.find(({ slug }) => slug === params.service);
  if (params.service && !service) {
    throw new PageError(404);
  }
  const location = business.baseTown && ` in and around ${business.baseTown}`;
  const lede = `${formatCount((service ?? summary).postCount, 'finished job')} by ${business.name}${location}.`;
  const page = service
    ? {
        path: `/services/${service.slug}`,
        heading: joinParts([service.name, business.baseTown], ' in '),
        description: `${service.name}: see photos of ${lede}`,
      }
    : {
        path: '/projects',
        heading: 'Our work',
        description: `See photos of ${lede}`,
      };
  renderListPage(response, 'postList', {
    ...page,
    ...summary,
    emptyTitle: 'No work to show yet',
    list,
    lede,
    service,
    posts: list.records.map(post => buildPostView(locals, post)),
  });
};

const showPost = async ({ params }, response) => {
  const { locals } = response;
  const { reader, business } = locals;
  const record = await findPost(reader, params.post);
  if (!record) {
    throw new PageError(404);
  }
  const [summaries, review, newestPosts] = await Promise.all([
    readSummaries(reader),
    findJobReview(reader, record.jobId),
    readNewest(reader, POST_LIST, PREVIEW_COUNT + 1),
  ]);
  const post = buildPostView(locals, record);
  renderContentPage(response, 'post', {
    path: `/projects/${record.slug}`,
    parent: { name: 'Our work', path: '/projects' },
    name: post.title,
    // The date tells apart the many jobs that share a title and an area.
    title: `${post.subject}, ${post.dateText} | ${business.name}`,
    description: `${post.subject}, finished ${post.dateText} by ${business.name}. ${post.body}`,
    image: post.previewPhotos.at(-1)?.image,
    styles: ['post'],
    ...buildSummaryView(locals, summaries),
    post,
    review: review && buildReviewView(locals, review),
    posts: newestPosts
      .filter(({ id }) => id !== record.id)
      .slice(0, PREVIEW_COUNT)
      .map(other => buildPostView(locals, other)),
  });
};

const showReviewList = async ({ query }, response) => {
  const { locals } = response;
  const [summaries, list] = await Promise.all([
    readSummaries(locals.reader),
    readListPage(locals.reader, REVIEW_LIST, query.page),
  ]);
  renderListPage(response, 'reviewList', {
    path: '/reviews',
    heading: 'Customer reviews',
    description: `Read ${formatCount(summaries.reviews.visibleCount, 'review')} of ${locals.business.name}, left by customers after a finished job.`,
    emptyTitle: 'No reviews to show',
    ...buildSummaryView(locals, summaries),
    list,
    reviews: list.records.map(review => buildReviewView(locals, review)),
  });
};

/** Firestore rejects a query for an overlong value, which would read as an outage. */
const validateContentSlug = (request, response, next, slug) =>
  CONTENT_SLUG_PATTERN.test(slug) ? next() : next(new PageError(404));

export const createBusinessRouter = () =>
  Router()
    .param('post', validateContentSlug)
    .param('service', validateContentSlug)
    .get('/:slug', showHome)
    .get(['/:slug/projects', '/:slug/services/:service'], showPostList)
    .get('/:slug/projects/:post', showPost)
    .get('/:slug/reviews', showReviewList);
