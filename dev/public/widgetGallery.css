.widget-gallery {
  flex: 1;
  padding: 24px;
  overflow: auto;
  background: linear-gradient(#5b76a3, #4a5580);
  color: #ffffff;
  font: 14px/1.5 Pretendard;
}
.widget-gallery.dark {
  background: linear-gradient(#0b0f1a, #060608);
}
.widget-gallery :is(h1, p) {
  margin: 0 0 8px;
}
.widget-gallery h2 {
  margin: 20px 0 10px;
  font-size: 15px;
}
.widget-gallery button {
  margin: 4px 6px 0 0;
  padding: 8px 14px;
  border: 0;
  border-radius: 999px;
  background: #ffffff26;
  color: inherit;
  font: 600 13px Pretendard;
  cursor: pointer;
}
.widget-gallery button[aria-pressed='true'] {
  background: #ffffff;
  color: #26211c;
}

/* The sizes of an iPhone that is 390 points wide. */
.widget-grid {
  display: grid;
  grid-auto-flow: dense;
  grid-template-columns: repeat(auto-fill, 158px);
  align-items: center;
  gap: 22px;
}
.widget {
  height: 158px;
  overflow: hidden;
  border-radius: 22px;
  line-height: 1.2;
  text-decoration: none;
}
.widget.systemMedium {
  grid-column: span 2;
}
.widget.systemLarge {
  grid-area: span 2 / span 2;
  height: 354px;
}
.widget.accessoryRectangular {
  height: 72px;
  border-radius: 0;
}
.widget.accessoryInline {
  grid-column: span 2;
  height: 26px;
}
.widget.accessoryCircular {
  width: 72px;
  height: 72px;
  border-radius: 50%;
}

.widget,
.widget div {
  display: flex;
}
.widget * {
  box-sizing: border-box;
  min-width: 0;
  max-width: 100%;
  min-height: 0;
}
.widget span {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
  word-break: keep-all;
}
.widget img {
  object-fit: contain;
}
