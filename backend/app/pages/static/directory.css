.column {
  max-width: 66rem;
}
.directory-header {
  position: relative;
  padding-block: 40px 56px;
  background: #3b1590;
  color: #fff;
}
.directory-header .cover {
  position: absolute;
  bottom: 0;
  width: 100%;
  height: 100px;
}
.directory-header .sun {
  display: none;
}
.directory-header .column {
  position: relative;
}
.search {
  display: flex;
  align-items: center;
  gap: 8px;
  max-width: 36rem;
  margin-top: 8px;
  padding: 6px 6px 6px 14px;
  border-radius: 18px;
  background: var(--surface);
  color: var(--on-surface);
  box-shadow: 0 6px 16px rgb(26 10 60 / 24%);
}
.search input {
  flex: 1;
  min-height: 44px;
  border: 0;
  border-radius: 8px;
  background: none;
  font-size: 1rem;
}
.search .button {
  min-height: 44px;
  padding-inline: 16px;
}
.listings {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(24rem, 100%), 1fr));
  gap: 10px;
}
.listing {
  display: flex;
  align-items: center;
  gap: 14px;
  color: inherit;
  text-decoration: none;
}
.listing:hover {
  border-color: var(--primary);
}
.thumbnail {
  display: grid;
  flex: none;
  place-items: center;
  width: 80px;
  height: 80px;
  border-radius: 12px;
  font-size: 24px;
  font-weight: 800;
}
.service-names {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}
.pagination {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 16px;
  margin-top: 12px;
}
@media (min-width: 52.5rem) {
  .directory-header {
    padding-block: 72px 112px;
  }
  .directory-header .cover {
    height: 200px;
  }
  h1 {
    font-size: 2.5rem;
  }
}
