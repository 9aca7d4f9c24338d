/**
 * A hobby with a little of every trait would match nearly everyone, so each has about four.
 *
 * @typedef {object} Hobby
 * @property {string} id
 * @property {string} emoji
 * @property {{ en: string, ko: string }} name
 * @property {import('./traits.js').Traits} traits Each from 0 to 5.
 * @property {{ en: string, ko: string }} reason
 */

/** @type {Hobby[]} */
export const HOBBIES = [
  {
    id: 'hiking',
    emoji: '🥾',
    name: { en: 'Hiking', ko: '등산' },
    traits: { active: 4, outdoors: 5, calm: 2, social: 1 },
    reason: {
      en: 'You think best on the move, with a view to earn.',
      ko: '몸을 움직여 얻은 풍경에 마음이 트이는 사람이에요.',
    },
  },
  {
    id: 'running',
    emoji: '🏃',
    name: { en: 'Running', ko: '러닝' },
    traits: { active: 5, outdoors: 2, calm: 3, daring: 1 },
    reason: {
      en: 'A steady rhythm burns your energy and clears your head.',
      ko: '일정한 리듬으로 달리면 머릿속까지 개운해질 거예요.',
    },
  },
  {
    id: 'cycling',
    emoji: '🚴',
    name: { en: 'Cycling', ko: '자전거 타기' },
    traits: { active: 4, outdoors: 4, daring: 2, handy: 2 },
    reason: {
      en: 'Fresh air, some speed and a machine to tinker with.',
      ko: '바람과 속도에 장비를 만지는 재미까지 있어요.',
    },
  },
  {
    id: 'climbing',
    emoji: '🧗',
    name: { en: 'Bouldering', ko: '클라이밍' },
    traits: { active: 5, daring: 3, curious: 3, social: 1 },
    reason: {
      en: 'Every wall is a puzzle you solve with your whole body.',
      ko: '벽 하나하나가 온몸으로 푸는 퍼즐이에요.',
    },
  },
  {
    id: 'swimming',
    emoji: '🏊',
    name: { en: 'Swimming', ko: '수영' },
    traits: { active: 5, calm: 4, daring: 1, curious: 1 },
    reason: {
      en: 'A real workout, in the quietest place there is.',
      ko: '가장 조용한 곳에서 제대로 운동할 수 있어요.',
    },
  },
  {
    id: 'yoga',
    emoji: '🧘',
    name: { en: 'Yoga', ko: '요가' },
    traits: { calm: 5, active: 3, social: 1, curious: 1 },
    reason: {
      en: 'You like to move, and to finish calmer than you began.',
      ko: '움직일수록 차분해지는 시간이 잘 맞아요.',
    },
  },
  {
    id: 'tennis',
    emoji: '🎾',
    name: { en: 'Tennis', ko: '테니스' },
    traits: { active: 5, social: 4, outdoors: 2, curious: 1 },
    reason: {
      en: 'You play harder when someone is hitting it back.',
      ko: '공을 받아 줄 상대가 있을 때 더 신나는 타입이에요.',
    },
  },
  {
    id: 'boxing',
    emoji: '🥊',
    name: { en: 'Boxing', ko: '복싱' },
    traits: { active: 5, daring: 4, social: 2, handy: 1 },
    reason: {
      en: 'You have energy to spare and the nerve to use it.',
      ko: '넘치는 에너지와 배짱을 마음껏 쏟을 수 있어요.',
    },
  },
  {
    id: 'dance',
    emoji: '💃',
    name: { en: 'Swing dancing', ko: '스윙 댄스' },
    traits: { social: 4, active: 4, creative: 3, daring: 1 },
    reason: {
      en: 'Music, movement and a new partner every song.',
      ko: '음악에 몸을 맡기다 보면 곡마다 새 친구가 생겨요.',
    },
  },
  {
    id: 'skateboarding',
    emoji: '🛹',
    name: { en: 'Skateboarding', ko: '스케이트보드' },
    traits: { daring: 4, active: 3, outdoors: 3, creative: 3 },
    reason: {
      en: 'You’d risk a tumble to do it in your own style.',
      ko: '좀 넘어지더라도 내 스타일대로 해내고 싶은 사람이에요.',
    },
  },
  {
    id: 'kayaking',
    emoji: '🛶',
    name: { en: 'Kayaking', ko: '카약' },
    traits: { outdoors: 5, daring: 4, active: 3, calm: 1 },
    reason: {
      en: 'Open water gives you the adventure you keep looking for.',
      ko: '늘 찾던 모험이 탁 트인 물 위에 있어요.',
    },
  },
  {
    id: 'camping',
    emoji: '🏕️',
    name: { en: 'Camping', ko: '캠핑' },
    traits: { outdoors: 5, social: 3, handy: 3, calm: 2 },
    reason: {
      en: 'Pitch a tent, light a fire and talk until it’s out.',
      ko: '텐트를 치고 불을 피우면 밤새 이야기가 이어져요.',
    },
  },
  {
    id: 'fishing',
    emoji: '🎣',
    name: { en: 'Fishing', ko: '낚시' },
    traits: { calm: 5, outdoors: 4, handy: 2, daring: 1 },
    reason: {
      en: 'You can enjoy the wait as much as the catch.',
      ko: '손맛만큼 기다림도 즐길 줄 아는 사람이에요.',
    },
  },
  {
    id: 'birding',
    emoji: '🐦',
    name: { en: 'Birdwatching', ko: '탐조' },
    traits: { outdoors: 5, curious: 4, calm: 2, active: 1 },
    reason: {
      en: 'You notice what everyone else walks past.',
      ko: '남들이 지나치는 것을 알아보는 눈이 있어요.',
    },
  },
  {
    id: 'stargazing',
    emoji: '🔭',
    name: { en: 'Stargazing', ko: '별 관측' },
    traits: { curious: 4, calm: 4, outdoors: 3, creative: 1 },
    reason: {
      en: 'Quiet nights and big questions suit you.',
      ko: '고요한 밤과 커다란 질문이 잘 어울려요.',
    },
  },
  {
    id: 'gardening',
    emoji: '🌱',
    name: { en: 'Gardening', ko: '식물 가꾸기' },
    traits: { handy: 4, calm: 4, outdoors: 3, curious: 1 },
    reason: {
      en: 'You have patient hands and like to watch things grow.',
      ko: '느긋한 손길로 무언가 키워 내는 데서 기쁨을 느껴요.',
    },
  },
  {
    id: 'photography',
    emoji: '📷',
    name: { en: 'Street photography', ko: '거리 사진' },
    traits: { creative: 5, outdoors: 4, curious: 2, active: 1 },
    reason: {
      en: 'It turns every wander into a hunt for the perfect frame.',
      ko: '평범한 산책이 멋진 장면을 찾는 탐험이 돼요.',
    },
  },
  {
    id: 'sketching',
    emoji: '✏️',
    name: { en: 'Urban sketching', ko: '어반 스케치' },
    traits: { creative: 5, outdoors: 3, calm: 3, handy: 2 },
    reason: {
      en: 'You like to sit still and see a place your own way.',
      ko: '가만히 앉아 풍경을 내 방식대로 담는 게 잘 맞아요.',
    },
  },
  {
    id: 'pottery',
    emoji: '🏺',
    name: { en: 'Pottery', ko: '도예' },
    traits: { handy: 5, creative: 4, calm: 2, social: 1 },
    reason: {
      en: 'Your ideas are happiest as something you can hold.',
      ko: '머릿속 생각을 손에 잡히는 모양으로 빚을 수 있어요.',
    },
  },
  {
    id: 'knitting',
    emoji: '🧶',
    name: { en: 'Knitting', ko: '뜨개질' },
    traits: { calm: 5, handy: 4, creative: 2, curious: 1 },
    reason: {
      en: 'Busy hands give you a quiet mind, and a scarf.',
      ko: '손이 바쁠수록 마음은 고요해지고, 목도리는 덤이에요.',
    },
  },
  {
    id: 'woodwork',
    emoji: '🪵',
    name: { en: 'Woodworking', ko: '목공' },
    traits: { handy: 5, active: 3, creative: 2, curious: 1 },
    reason: {
      en: 'You like honest effort that leaves something solid behind.',
      ko: '땀 흘린 만큼 단단한 결과물이 남는 일을 좋아해요.',
    },
  },
  {
    id: 'cooking',
    emoji: '🍳',
    name: { en: 'Cooking for friends', ko: '홈 파티 요리' },
    traits: { handy: 4, social: 4, creative: 2, daring: 1 },
    reason: {
      en: 'You show people you care by making them something.',
      ko: '직접 만든 것을 나누며 마음을 전하는 사람이에요.',
    },
  },
  {
    id: 'baking',
    emoji: '🥐',
    name: { en: 'Baking', ko: '베이킹' },
    traits: { handy: 5, calm: 3, curious: 2, social: 2 },
    reason: {
      en: 'Careful hands, a little science and plenty to share.',
      ko: '꼼꼼한 손길에 과학 한 스푼, 나눠 먹는 기쁨까지 있어요.',
    },
  },
  {
    id: 'coffee',
    emoji: '☕',
    name: { en: 'Coffee brewing', ko: '핸드 드립' },
    traits: { curious: 4, handy: 4, calm: 3, creative: 1 },
    reason: {
      en: 'A slow ritual with endless details to get right.',
      ko: '천천히 내리는 한 잔에도 파고들 거리가 끝이 없어요.',
    },
  },
  {
    id: 'electronics',
    emoji: '🤖',
    name: { en: 'DIY electronics', ko: '전자 공작' },
    traits: { curious: 5, handy: 5, daring: 2, creative: 1 },
    reason: {
      en: 'You need to know how it works, then build your own.',
      ko: '원리를 알고 나면 직접 만들어 봐야 직성이 풀려요.',
    },
  },
  {
    id: 'guitar',
    emoji: '🎸',
    name: { en: 'Guitar', ko: '기타 연주' },
    traits: { creative: 5, handy: 3, social: 2, daring: 2 },
    reason: {
      en: 'A few chords give your hands and feelings a voice.',
      ko: '코드 몇 개만 익혀도 손끝으로 마음을 표현할 수 있어요.',
    },
  },
  {
    id: 'choir',
    emoji: '🎶',
    name: { en: 'Choir singing', ko: '합창' },
    traits: { social: 5, creative: 4, calm: 3 },
    reason: {
      en: 'You’re at your best making something lovely with others.',
      ko: '여럿이 함께 아름다운 것을 만들 때 가장 빛나요.',
    },
  },
  {
    id: 'improv',
    emoji: '🎭',
    name: { en: 'Improv comedy', ko: '즉흥 연기' },
    traits: { daring: 4, social: 4, creative: 4, active: 1 },
    reason: {
      en: 'Quick ideas, a live audience and no script.',
      ko: '대본 없이 번뜩이는 순발력을 마음껏 뽐낼 수 있어요.',
    },
  },
  {
    id: 'writing',
    emoji: '📝',
    name: { en: 'Creative writing', ko: '글쓰기' },
    traits: { creative: 5, calm: 3, curious: 3, daring: 1 },
    reason: {
      en: 'Your inner world has enough in it to fill pages.',
      ko: '머릿속에 이미 몇 페이지 분량의 이야기가 있어요.',
    },
  },
  {
    id: 'film',
    emoji: '🎬',
    name: { en: 'Short filmmaking', ko: '단편 영상 만들기' },
    traits: { creative: 5, curious: 3, daring: 3, social: 2 },
    reason: {
      en: 'You have bold ideas and want to see them on a screen.',
      ko: '대담한 아이디어를 화면으로 옮겨 보고 싶은 사람이에요.',
    },
  },
  {
    id: 'books',
    emoji: '📚',
    name: { en: 'Book club', ko: '독서 모임' },
    traits: { curious: 4, social: 4, calm: 3, creative: 1 },
    reason: {
      en: 'A good read gets better when you can talk it over.',
      ko: '좋은 책은 함께 이야기할 때 더 재미있어져요.',
    },
  },
  {
    id: 'languages',
    emoji: '🗣️',
    name: { en: 'Language exchange', ko: '언어 교환' },
    traits: { social: 5, curious: 4, creative: 1, daring: 1, outdoors: 1 },
    reason: {
      en: 'You’re curious about people and how they see the world.',
      ko: '사람도, 그 사람이 사는 세상도 궁금한 타입이에요.',
    },
  },
  {
    id: 'chess',
    emoji: '♟️',
    name: { en: 'Chess', ko: '체스' },
    traits: { curious: 5, calm: 3, daring: 2, social: 1 },
    reason: {
      en: 'You enjoy thinking three moves ahead in silence.',
      ko: '조용히 세 수 앞을 내다보는 재미를 아는 사람이에요.',
    },
  },
  {
    id: 'escape',
    emoji: '🗝️',
    name: { en: 'Escape rooms', ko: '방 탈출' },
    traits: { curious: 4, daring: 4, social: 3, handy: 2 },
    reason: {
      en: 'A ticking clock and a good team bring out your best.',
      ko: '시간에 쫓길수록 두뇌 회전도 팀워크도 살아나요.',
    },
  },
  {
    id: 'volunteering',
    emoji: '🐕',
    name: { en: 'Walking shelter dogs', ko: '유기견 산책 봉사' },
    traits: { social: 4, outdoors: 4, calm: 3, active: 2 },
    reason: {
      en: 'Fresh air feels better when it makes someone’s day.',
      ko: '누군가의 하루를 밝혀 주는 산책이라 더 뿌듯해요.',
    },
  },
];
