.card-grid {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(300px, 100%), 1fr));
  gap: clamp(16px, 2vw, 24px);
}
.post-card {
  position: relative;
  overflow: hidden;
  padding: 0;
}
:is(.post-card, a.card):is(:hover, :active) {
  border-color: var(--accent);
}
.post-card-photos {
  display: flex;
  gap: 2px;
  aspect-ratio: 16 / 9;
}
.post-card-photos .photo {
  flex: 1;
}
.post-card-photos img {
  position: absolute;
  width: 100%;
  height: 100%;
  object-fit: cover;
}
.post-card-text {
  display: grid;
  gap: 6px;
  padding: 16px 20px 18px;
}
.post-card .post-card-text :is(h2, h3) {
  font-size: 1.1875rem;
  font-weight: 700;
  line-height: 1.25;
  letter-spacing: -0.01em;
}
.post-card a {
  color: inherit;
  text-decoration: none;
}
.post-card a::after {
  content: '';
  position: absolute;
  inset: 0;
}
.eyebrow {
  color: var(--accent);
  font-size: 0.8125rem;
  font-weight: 700;
  letter-spacing: 0.04em;
  text-transform: uppercase;
}
.photo {
  position: relative;
  background: var(--tint);
}
.photo-label {
  position: absolute;
  top: 10px;
  left: 10px;
  padding: 2px 9px;
  border-radius: 6px;
  background: #fff;
  font-size: 0.8125rem;
  font-weight: 700;
}
.photo-label.after {
  background: var(--ink);
  color: #fff;
}
.facts {
  display: flex;
  flex-wrap: wrap;
  gap: 2px 16px;
  font-size: 0.9375rem;
}
.facts span {
  display: flex;
  align-items: center;
  gap: 5px;
}
.facts .icon {
  font-size: 0.8125rem;
}
.stars {
  flex: none;
  width: 110px;
  height: 22px;
  fill: #d0d7e0;
}
.stars svg {
  fill: var(--star);
}
.rating {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0 8px;
}
.rating strong {
  font-size: 1.25rem;
}
.rating a {
  margin-block: -10px;
  padding-block: 10px;
}
.review {
  display: flex;
  flex-direction: column;
  gap: 12px;
}
.review blockquote {
  font-size: 1.0625rem;
}
.review figcaption {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  justify-content: space-between;
  gap: 0 12px;
  margin-top: auto;
}
