/**
 * @typedef {object} HobbyOption
 * @property {number} id
 * @property {string} emoji
 * @property {{ en: string, ko: string }} text
 * @property {import('./traits.js').Traits} weights Never negative, so neither is a match.
 */

/** @type {{ id: number, text: { en: string, ko: string }, options: HobbyOption[] }[]} */
export const QUESTIONS = [
  {
    id: 1,
    text: {
      en: 'It’s Saturday and nothing is planned. Where do you end up?',
      ko: '아무 약속 없는 토요일, 나는 어디에 있을까요?',
    },
    options: [
      {
        id: 1,
        emoji: '🌤️',
        text: { en: 'Outside, wherever the sun is', ko: '햇볕 좋은 바깥 어딘가' },
        weights: { outdoors: 4 },
      },
      {
        id: 2,
        emoji: '🥳',
        text: { en: 'Wherever my friends are', ko: '친구들이 모여 있는 곳' },
        weights: { social: 3, daring: 1 },
      },
      {
        id: 3,
        emoji: '🛋️',
        text: { en: 'On the sofa, under a blanket', ko: '포근한 이불 속' },
        weights: { calm: 3 },
      },
      {
        id: 4,
        emoji: '🧰',
        text: { en: 'Back at a half-finished project', ko: '만들다 만 무언가 앞' },
        weights: { handy: 3, creative: 1 },
      },
    ],
  },
  {
    id: 2,
    text: {
      en: 'After a draining day, what brings you back to life?',
      ko: '진이 다 빠진 날, 무엇으로 충전하나요?',
    },
    options: [
      {
        id: 1,
        emoji: '👟',
        text: { en: 'Moving until my head clears', ko: '머리가 맑아질 때까지 움직이기' },
        weights: { active: 4 },
      },
      {
        id: 2,
        emoji: '💬',
        text: { en: 'A long talk with someone I like', ko: '좋아하는 사람과 실컷 수다 떨기' },
        weights: { social: 3 },
      },
      {
        id: 3,
        emoji: '🎧',
        text: { en: 'Music and a good daydream', ko: '음악 틀어 놓고 상상에 빠지기' },
        weights: { creative: 3, calm: 1 },
      },
      {
        id: 4,
        emoji: '🔎',
        text: { en: 'Falling down a rabbit hole of facts', ko: '궁금했던 것 끝까지 파 보기' },
        weights: { curious: 3 },
      },
    ],
  },
  {
    id: 3,
    text: {
      en: 'It’s your first morning in a new city. What comes first?',
      ko: '낯선 도시에서 맞는 첫 아침, 어디부터 갈까요?',
    },
    options: [
      {
        id: 1,
        emoji: '🏛️',
        text: { en: 'The museum, with the audio guide', ko: '오디오 가이드를 들으며 박물관으로' },
        weights: { curious: 3 },
      },
      {
        id: 2,
        emoji: '⛰️',
        text: { en: 'A climb to the best view', ko: '걸어서 전망 제일 좋은 언덕으로' },
        weights: { outdoors: 3, active: 2 },
      },
      {
        id: 3,
        emoji: '🖼️',
        text: { en: 'Back streets full of murals', ko: '벽화 가득한 뒷골목으로' },
        weights: { creative: 3, outdoors: 1 },
      },
      {
        id: 4,
        emoji: '🚌',
        text: { en: 'The first bus that turns up', ko: '먼저 오는 버스 타고 아무 데나' },
        weights: { daring: 3, outdoors: 1 },
      },
    ],
  },
  {
    id: 4,
    text: {
      en: 'Your best friend’s birthday is coming. What do you give?',
      ko: '가장 친한 친구의 생일, 무엇을 준비할까요?',
    },
    options: [
      {
        id: 1,
        emoji: '🎁',
        text: { en: 'Something I made myself', ko: '내 손으로 직접 만든 선물' },
        weights: { handy: 4 },
      },
      {
        id: 2,
        emoji: '💌',
        text: { en: 'A letter that will make them cry', ko: '읽다가 울컥할 손 편지' },
        weights: { creative: 3, calm: 1 },
      },
      {
        id: 3,
        emoji: '🎉',
        text: { en: 'A party with everyone they love', ko: '모두를 불러 모은 깜짝 파티' },
        weights: { social: 4 },
      },
      {
        id: 4,
        emoji: '🎟️',
        text: {
          en: 'An adventure neither of us has dared to try',
          ko: '둘 다 엄두를 못 내던 체험권',
        },
        weights: { daring: 3, active: 1 },
      },
    ],
  },
  {
    id: 5,
    text: {
      en: 'How do you like to learn something new?',
      ko: '새로운 것은 어떻게 배우는 편인가요?',
    },
    options: [
      {
        id: 1,
        emoji: '📚',
        text: { en: 'Read up until I know why it works', ko: '원리부터 찾아보고 이해해요' },
        weights: { curious: 4 },
      },
      {
        id: 2,
        emoji: '🔧',
        text: { en: 'Skip the manual and tinker', ko: '설명서는 덮고 일단 만져 봐요' },
        weights: { handy: 3, daring: 1 },
      },
      {
        id: 3,
        emoji: '🙋',
        text: { en: 'Join a class and ask away', ko: '수업에 가서 사람들과 함께 배워요' },
        weights: { social: 3, curious: 1 },
      },
      {
        id: 4,
        emoji: '🐢',
        text: { en: 'A little each day, at my own pace', ko: '내 속도대로 매일 조금씩 해요' },
        weights: { calm: 4 },
      },
    ],
  },
  {
    id: 6,
    text: {
      en: 'How much should a hobby make you sweat?',
      ko: '취미 때문에 흘리는 땀, 어디까지 괜찮나요?',
    },
    options: [
      {
        id: 1,
        emoji: '🔥',
        text: { en: 'Buckets. That’s the point', ko: '흠뻑 젖어야 제맛이죠' },
        weights: { active: 5 },
      },
      {
        id: 2,
        emoji: '🍃',
        text: { en: 'About as much as a long walk', ko: '오래 산책한 정도면 딱 좋아요' },
        weights: { outdoors: 2, active: 1, calm: 1 },
      },
      {
        id: 3,
        emoji: '🤏',
        text: { en: 'Only my fingers should get tired', ko: '손가락만 바빴으면 좋겠어요' },
        weights: { handy: 2, creative: 1, curious: 1 },
      },
    ],
  },
  {
    id: 7,
    text: {
      en: 'Someone hands you a free bungee jump. What do you say?',
      ko: '공짜 번지 점프 티켓이 생겼어요. 내 반응은?',
    },
    options: [
      {
        id: 1,
        emoji: '🤩',
        text: { en: '“Can I go twice?”', ko: '“두 번 뛰어도 돼요?”' },
        weights: { daring: 4, active: 1 },
      },
      {
        id: 2,
        emoji: '🤝',
        text: { en: '“Only if we all jump.”', ko: '“다 같이 뛰면 나도 뛸게.”' },
        weights: { social: 3, daring: 1 },
      },
      {
        id: 3,
        emoji: '🧐',
        text: { en: '“First, how does the rope work?”', ko: '“잠깐, 이 줄은 어떤 원리예요?”' },
        weights: { curious: 3, daring: 1 },
      },
      {
        id: 4,
        emoji: '🎒',
        text: { en: '“I’ll hold the bags.”', ko: '“가방은 내가 맡을게.”' },
        weights: { calm: 3 },
      },
    ],
  },
  {
    id: 8,
    text: {
      en: 'One of these is yours for a month. Which key do you take?',
      ko: '한 달 동안 마음껏 쓸 공간을 하나 고른다면?',
    },
    options: [
      {
        id: 1,
        emoji: '🌲',
        text: { en: 'A cabin deep in the woods', ko: '깊은 숲속 오두막' },
        weights: { outdoors: 4, calm: 1 },
      },
      {
        id: 2,
        emoji: '🛠️',
        text: { en: 'A workshop with every tool', ko: '없는 도구가 없는 공방' },
        weights: { handy: 4 },
      },
      {
        id: 3,
        emoji: '🎹',
        text: { en: 'A studio with paints and a piano', ko: '물감과 피아노가 있는 작업실' },
        weights: { creative: 4 },
      },
      {
        id: 4,
        emoji: '🕯️',
        text: { en: 'An old library, open all night', ko: '밤새 열려 있는 오래된 도서관' },
        weights: { curious: 3, calm: 1 },
      },
    ],
  },
  {
    id: 9,
    text: {
      en: 'Which compliment would make your week?',
      ko: '일주일 내내 기분 좋을 칭찬은 무엇인가요?',
    },
    options: [
      {
        id: 1,
        emoji: '😮',
        text: { en: '“Wait, you made this?”', ko: '“이걸 직접 만들었다고?”' },
        weights: { handy: 3, creative: 1 },
      },
      {
        id: 2,
        emoji: '💡',
        text: { en: '“Only you would think of that.”', ko: '“그런 생각은 너밖에 못 해.”' },
        weights: { creative: 3, curious: 1 },
      },
      {
        id: 3,
        emoji: '⚡',
        text: { en: '“Where do you get the energy?”', ko: '“그 체력은 대체 어디서 나와?”' },
        weights: { active: 4 },
      },
      {
        id: 4,
        emoji: '🍵',
        text: { en: '“I always feel calm around you.”', ko: '“너랑 있으면 마음이 편해져.”' },
        weights: { calm: 3, social: 1 },
      },
    ],
  },
  {
    id: 10,
    text: {
      en: 'A year from now, which photo do you want on your phone?',
      ko: '1년 뒤 내 사진첩에 있었으면 하는 한 장은?',
    },
    options: [
      {
        id: 1,
        emoji: '🌄',
        text: { en: 'A sunrise, miles from anywhere', ko: '아무도 없는 곳에서 본 일출' },
        weights: { outdoors: 3, calm: 1 },
      },
      {
        id: 2,
        emoji: '🎤',
        text: { en: 'Me on stage, nerves and all', ko: '떨리지만 무대에 선 내 모습' },
        weights: { daring: 3, creative: 2 },
      },
      {
        id: 3,
        emoji: '🏅',
        text: { en: 'The moment I cross a finish line', ko: '결승선을 통과하는 순간' },
        weights: { active: 3, daring: 1 },
      },
      {
        id: 4,
        emoji: '🍕',
        text: { en: 'A crowded table of new friends', ko: '새 친구들로 북적이는 식탁' },
        weights: { social: 4 },
      },
    ],
  },
];
