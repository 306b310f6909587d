.gallery {
  display: grid;
  align-items: start;
  gap: clamp(8px, 1.5vw, 16px);
  margin-top: 10px;
}
.gallery .photo {
  overflow: hidden;
  border-radius: var(--radius);
}
.gallery img {
  width: 100%;
  height: auto;
  max-height: 740px;
  object-fit: contain;
}
.post-text {
  display: grid;
  gap: 32px 16px;
  padding-block: clamp(16px, 3vw, 32px);
}
.post-text p {
  font-size: 1.0625rem;
}
@media (min-width: 640px) {
  .gallery {
    grid-template-columns: 1fr 1fr;
  }
  :is(.gallery, .post-text) > :only-child {
    grid-column: 1 / -1;
    max-width: 760px;
  }
}
@media (min-width: 900px) {
  .post-text {
    grid-template-columns: 1fr 1fr;
  }
  .post-text > :first-child {
    padding-right: 32px;
  }
}
