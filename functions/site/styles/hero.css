.hero-picture {
  overflow: hidden;
  margin-inline: calc(-1 * var(--gutter));
  background: var(--tint);
}
.hero-picture :is(img, .van) {
  display: block;
  width: 100%;
  height: auto;
  aspect-ratio: 16 / 9;
  object-fit: cover;
}
.hero-text {
  display: grid;
  gap: 12px;
  padding-block: 20px 28px;
}
.hero h1 {
  font-size: clamp(1.875rem, 1.3rem + 2.8vw, 3.5rem);
  line-height: 1.08;
  letter-spacing: -0.03em;
}
.hero h1.long {
  font-size: clamp(1.5rem, 1.1rem + 1.8vw, 2.5rem);
}
.hero .buttons {
  margin-top: 6px;
}
@media (min-width: 900px) {
  .hero .container {
    display: grid;
    grid-template-columns: minmax(0, 1fr) minmax(0, 1.25fr);
    align-items: center;
    gap: 48px;
    padding-block: 64px;
  }
  .hero-picture {
    order: 1;
    margin: 0;
    border-radius: 20px;
  }
  .hero-text {
    gap: 20px;
    padding: 0;
  }
  .hero .button {
    min-height: 54px;
  }
}
