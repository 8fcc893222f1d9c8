import type { CatalogEntry } from './propCatalog';

export const SEASONAL_PROPS = {
  luckyPouch: { ko: '복주머니', en: 'Lucky pouch', category: 'smallItem', price: 20, season: 'seollal' },
  shieldKite: { ko: '방패연', en: 'Shield kite', category: 'wallItem', price: 30, season: 'seollal' },
  tteokguk: { ko: '떡국 한 그릇', en: 'Rice cake soup', category: 'smallItem', price: 40, season: 'seollal' },
  foldingScreen: {
    ko: '일월오봉도 병풍',
    en: 'Folding screen',
    category: 'furniture',
    cells: [2, 1],
    price: 90,
    season: 'seollal',
  },

  picnicBasket: {
    ko: '소풍 바구니',
    en: 'Picnic basket',
    category: 'smallItem',
    price: 20,
    season: 'cherryBlossom',
  },
  blossomRug: {
    ko: '벚꽃 러그',
    en: 'Blossom rug',
    category: 'rug',
    cells: [2, 2],
    price: 40,
    season: 'cherryBlossom',
  },
  blossomWindow: {
    ko: '벚꽃 창문',
    en: 'Blossom window',
    category: 'wallItem',
    cells: [2, 1],
    price: 60,
    season: 'cherryBlossom',
  },
  blossomTree: { ko: '벚나무', en: 'Cherry tree', category: 'furniture', price: 90, season: 'cherryBlossom' },

  watermelon: { ko: '수박', en: 'Watermelon', category: 'smallItem', price: 20, season: 'summer' },
  electricFan: { ko: '선풍기', en: 'Electric fan', category: 'smallItem', price: 40, season: 'summer' },
  parasol: { ko: '파라솔', en: 'Parasol', category: 'furniture', cells: [2, 2], price: 70, season: 'summer' },
  paddlingPool: {
    ko: '오리 풀장',
    en: 'Paddling pool',
    category: 'furniture',
    cells: [2, 2],
    price: 90,
    season: 'summer',
  },

  songpyeon: { ko: '송편', en: 'Songpyeon', category: 'smallItem', price: 20, season: 'chuseok' },
  silkLantern: { ko: '청사초롱', en: 'Silk lantern', category: 'smallItem', price: 40, season: 'chuseok' },
  moonScroll: {
    ko: '보름달 족자',
    en: 'Full moon scroll',
    category: 'wallItem',
    price: 40,
    season: 'chuseok',
  },
  moonRabbit: { ko: '달토끼', en: 'Moon rabbit', category: 'smallItem', price: 70, season: 'chuseok' },

  pumpkin: { ko: '호박 랜턴', en: 'Jack-o’-lantern', category: 'smallItem', price: 20, season: 'halloween' },
  batGarland: {
    ko: '박쥐 가랜드',
    en: 'Bat garland',
    category: 'wallItem',
    cells: [2, 1],
    price: 30,
    season: 'halloween',
  },
  witchHat: { ko: '마녀 모자', en: 'Witch’s hat', category: 'smallItem', price: 40, season: 'halloween' },
  cauldron: { ko: '마법 솥', en: 'Cauldron', category: 'smallItem', price: 60, season: 'halloween' },

  giftBox: { ko: '선물 상자', en: 'Gift box', category: 'smallItem', price: 20, season: 'winter' },
  wreath: { ko: '리스', en: 'Wreath', category: 'wallItem', price: 30, season: 'winter' },
  snowman: { ko: '눈사람', en: 'Snowman', category: 'smallItem', price: 50, season: 'winter' },
  christmasTree: {
    ko: '크리스마스트리',
    en: 'Christmas tree',
    category: 'furniture',
    price: 100,
    season: 'winter',
  },
} satisfies Record<string, CatalogEntry>;
