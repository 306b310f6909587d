.rating-star {
  display: block;
  width: 100%;
  fill: var(--star);
  stroke: var(--star);
  stroke-linejoin: round;
}
.rating-star.empty,
.rating-input :invalid + label .rating-star,
.rating-input :checked + label ~ label .rating-star {
  fill: none;
  stroke: var(--outline);
}
.rating-input,
.rating-scale {
  display: flex;
  max-width: 300px;
}
.rating-input > * {
  flex: none;
  width: 20%;
  cursor: pointer;
}
/* Each radio lies over its star, so the browser's validation message points at it. */
.rating-input input {
  height: auto;
  margin: 0 -20% 0 0;
  opacity: 0;
}
.rating-input label {
  padding: 4px;
  border-radius: 10px;
}
.rating-input :focus-visible + label {
  outline: 3px solid var(--accent);
}
.rating-scale {
  justify-content: space-between;
}
.rating-scale span {
  width: 20%;
  text-align: center;
  white-space: nowrap;
}
.rating-result {
  display: flex;
  width: 130px;
}
.copyable {
  -webkit-user-select: all;
  user-select: all;
}
