.photo-grid {
  display: grid;
  grid-template-columns: repeat(3, 1fr);
  align-items: start;
  gap: 10px 8px;
}
.photo-grid button {
  cursor: pointer;
  font-size: 12px;
  line-height: 16px;
}
.photo-grid img {
  width: 100%;
  aspect-ratio: 1;
  margin-bottom: 4px;
  border-radius: 8px;
  object-fit: cover;
}
