import type { Language } from '@/constants/languages';

interface NameSet {
  /** Space-separated. In Japanese, each name is followed by `/` and its reading. */
  givenNames: string;
  familyNames: string;
  format: (given: string, family: string) => string;
  /** Each `#` is replaced by a digit. */
  phonePattern: string;
  salonName: string;
  notes: string[];
}

export const NAME_SETS: Record<Language, NameSet> = {
  en: {
    givenNames:
      'Ava Bella Chloe Daisy Elena Freya Grace Hannah Isla Jade Keisha Layla Maya Nora Olivia Priya Quinn Rosa Sofia Tara Uma Violet Willow Yasmin Zoe',
    familyNames:
      'Adams Bennett Carter Diaz Ellis Foster Garcia Hughes Ito Jones Khan Lopez Morgan Novak Okafor Patel Reed Shaw Turner Walsh',
    format: (given, family) => `${given} ${family}`,
    phonePattern: '2##-555-01##',
    salonName: 'Studio Luna',
    notes: ['Prefers a quiet appointment', 'Types all day, keep them short', 'Likes green tea'],
  },
  ko: {
    givenNames:
      '민지 서연 지우 하은 수빈 예린 유나 소희 다은 채원 지민 은서 가영 나래 보라 세아 아름 주희 혜진 현주',
    familyNames: '김 이 박 최 정 강 조 윤 장 임 한 오 서 신 권',
    format: (given, family) => family + given,
    phonePattern: '010-0###-####',
    salonName: '네일 루나',
    notes: ['조용한 분위기 선호', '타이핑이 많아 짧게 유지', '녹차 좋아하심'],
  },
  ja: {
    givenNames:
      '美咲/ミサキ 葵/アオイ 結衣/ユイ 陽菜/ヒナ 凛/リン 愛/アイ 彩/アヤ 優花/ユウカ 真由/マユ 七海/ナナミ 千尋/チヒロ 舞/マイ 遥/ハルカ 恵/メグミ',
    familyNames:
      '佐藤/サトウ 鈴木/スズキ 高橋/タカハシ 田中/タナカ 伊藤/イトウ 渡辺/ワタナベ 山田/ヤマダ 中村/ナカムラ 小林/コバヤシ 加藤/カトウ 吉田/ヨシダ 松本/マツモト',
    format: (given, family) => `${family} ${given}`,
    phonePattern: '090-0###-####',
    salonName: 'ネイル ルナ',
    notes: ['静かに過ごしたい', 'パソコン作業が多いので短めに', '緑茶が好き'],
  },
  vi: {
    givenNames:
      'Anh Bích Châu Diệp Giang Hà Hương Lan Linh Mai Ngọc Nhung Oanh Phương Quỳnh Thảo Trang Uyên Vy Yến',
    familyNames: 'Nguyễn Trần Lê Phạm Hoàng Huỳnh Phan Vũ Đặng Bùi Đỗ Ngô',
    format: (given, family) => `${family} Thị ${given}`,
    phonePattern: '090 0## ####',
    salonName: 'Luna Nail',
    notes: ['Thích yên tĩnh', 'Gõ phím nhiều, để móng ngắn', 'Thích trà xanh'],
  },
  th: {
    givenNames:
      'กมลวรรณ จิราพร ชุติมา ณัฐธิดา ดวงใจ ธนพร นภัสสร ปวีณา พิมพ์ชนก มาลี รัตนา วรรณา ศิริพร สุดารัตน์ อรอุมา เกศินี',
    familyNames: 'ใจดี ศรีสุข ทองคำ บุญมา แสงทอง วงศ์สวัสดิ์ จันทร์เพ็ญ สุขสมบูรณ์ แก้วมณี รุ่งเรือง',
    format: (given, family) => `${given} ${family}`,
    phonePattern: '080-0##-####',
    salonName: 'ลูน่า เนล',
    notes: ['ชอบบรรยากาศเงียบ ๆ', 'พิมพ์งานทั้งวัน ขอเล็บสั้น', 'ชอบชาเขียว'],
  },
  pt: {
    givenNames:
      'Ana Beatriz Camila Débora Eduarda Fernanda Giovana Helena Isabela Júlia Larissa Letícia Mônica Natália Patrícia Renata Sônia Taís Vitória',
    familyNames:
      'Almeida Araújo Barbosa Conceição Costa Ferreira Gonçalves Lima Oliveira Pereira Ribeiro Santos Silva Simões',
    format: (given, family) => `${given} ${family}`,
    phonePattern: '11 90###-####',
    salonName: 'Studio Luna',
    notes: [
      'Prefere atendimento tranquilo',
      'Digita o dia todo, manter curtas',
      'Gosta de chá verde',
    ],
  },
};
