import type { TranslationWithoutPlurals } from '../../translation';
import type english from '../en/supplies';

export default {
  title: 'Gợi ý vật tư',
  subtitle: 'Cần chuẩn bị gì cho từng dịch vụ',
  lookFor: 'Cách chọn',
  items: {
    lamp: {
      name: 'Đèn hơ gel',
      use: 'Làm khô hoàn toàn từng lớp gel.',
      tip: 'Đúng bước sóng hãng gel yêu cầu, chiếu tới ngón cái, có chế độ nhiệt thấp.',
    },
    dehydrator: {
      name: 'Nước kiềm dầu và primer',
      use: 'Khử dầu trên móng để gel không bong.',
      tip: 'Loại không axit, cọ nhỏ để không dính vào da.',
    },
    baseCoat: {
      name: 'Gel lót (base)',
      use: 'Giúp màu bám chắc và móng không bị ố.',
      tip: 'Loại dẻo cho móng mỏng, ghi đủ thành phần để kiểm tra cho khách dị ứng.',
    },
    colourGel: {
      name: 'Sơn gel màu',
      use: 'Các màu nude, đỏ, trắng và đen đủ cho phần lớn khách.',
      tip: 'Lên màu đều sau hai lớp mỏng, không co ở đầu móng.',
    },
    topCoat: {
      name: 'Gel phủ (top)',
      use: 'Khóa màu và giữ độ bóng.',
      tip: 'Không cần lau, chống xước, không ngả vàng. Nên có thêm loại lì.',
    },
    linerBrushes: {
      name: 'Cọ vẽ nét',
      use: 'Vẽ nét mảnh, đầu móng French và chữ.',
      tip: 'Một cây ngắn, một cây dài, không tòe đầu, có nắp che sáng.',
    },
    paintingGel: {
      name: 'Gel vẽ',
      use: 'Vẽ họa tiết không bị loang.',
      tip: 'Đặc, đậm màu ngay một nét, hơ không bị nhăn.',
    },
    chrome: {
      name: 'Bột tráng gương và foil',
      use: 'Tạo hiệu ứng gương, ngọc trai, ánh kim rất nhanh.',
      tip: 'Hạt mịn, loại dùng cho mỹ phẩm. Thử trước trên gel phủ của bạn.',
    },
    stones: {
      name: 'Đá và charm',
      use: 'Điểm nhấn có thể tính tiền theo viên.',
      tip: 'Đá thủy tinh đáy phẳng nhiều cỡ, kim loại không chứa niken.',
    },
    gemGel: {
      name: 'Gel đính đá',
      use: 'Giữ đá và charm chắc đến lần làm sau.',
      tip: 'Trong, không cần lau, đủ đặc để đá không trôi trước khi hơ.',
    },
    builderGel: {
      name: 'Gel đắp',
      use: 'Tạo độ dài và điểm chịu lực cho móng.',
      tip: 'Tự dàn đều mà không chảy, ít nóng khi hơ.',
    },
    tips: {
      name: 'Móng úp',
      use: 'Nối cả bộ đều đẹp, ít tốn thời gian.',
      tip: 'Mỏng ở chân móng, nhiều cỡ, có bán lẻ từng cỡ.',
    },
    forms: {
      name: 'Form giấy',
      use: 'Đỡ gel khi nối móng hoặc vá góc gãy.',
      tip: 'Cứng, dính tốt, có vạch đo độ dài.',
    },
    acrylic: {
      name: 'Bột và nước đắp bột',
      use: 'Nối móng bền chắc, không cần đèn.',
      tip: 'Dùng nước EMA, không dùng MMA, cùng hệ với bột. Nhớ thông gió.',
    },
    dustCollector: {
      name: 'Máy hút bụi móng',
      use: 'Hút bụi mài trước khi bạn hít phải.',
      tip: 'Hút mạnh, chạy êm, màng lọc mịn thay được.',
    },
    nippers: {
      name: 'Kềm và cây sủi da',
      use: 'Đẩy và nhặt da chết cho viền móng gọn.',
      tip: 'Thép không gỉ, tiệt trùng và mài lại được. Nên có vài bộ.',
    },
    files: {
      name: 'Dũa và phao chà',
      use: 'Tạo dáng và làm mịn móng thật.',
      tip: 'Độ nhám 180–240, giá vừa phải để thay mới cho mỗi khách.',
    },
    softener: {
      name: 'Nước làm mềm da',
      use: 'Làm mềm da để ít phải cắt.',
      tip: 'Tác dụng nhanh, dễ lấy vừa đủ, dễ rửa sạch trước khi sơn gel.',
    },
    oil: {
      name: 'Dầu dưỡng viền móng',
      use: 'Dùng cuối mỗi dịch vụ, cũng dễ bán cho khách dưỡng tại nhà.',
      tip: 'Dầu nhẹ như jojoba, dạng nhỏ giọt không chạm da.',
    },
    disinfectant: {
      name: 'Dung dịch khử trùng dụng cụ',
      use: 'Khử trùng dụng cụ đã rửa và mặt bàn sau mỗi khách.',
      tip: 'Ghi rõ thời gian ngâm, được phép lưu hành. Có nơi còn bắt buộc dùng nồi hấp.',
    },
    acetone: {
      name: 'Axeton',
      use: 'Ủ tháo gel mềm và bột.',
      tip: 'Loại nguyên chất, đựng trong bình nhấn kín. Để xa lửa và nguồn nhiệt.',
    },
    wraps: {
      name: 'Giấy bạc hoặc kẹp ủ',
      use: 'Giữ nước tháo trên móng, không lan ra da.',
      tip: 'Cắt sẵn kèm bông, hoặc kẹp rửa và khử trùng được.',
    },
    drill: {
      name: 'Máy mài móng',
      use: 'Mài mỏng lớp cũ thật nhanh trước khi ủ hoặc fill.',
      tip: 'Tay cầm nhẹ, ít rung, ổn định ở tốc độ thấp, có đảo chiều.',
    },
    bits: {
      name: 'Đầu mài phá gel',
      use: 'Phá gel và bột mà ít gây nóng.',
      tip: 'Hợp kim hoặc sứ, đầu bo tròn, rãnh hợp với tay thuận.',
    },
    gloves: {
      name: 'Găng tay và khẩu trang',
      use: 'Bảo vệ bạn khỏi bụi và gel chưa khô.',
      tip: 'Găng nitrile, thay khi dính gel hoặc axeton, và khẩu trang chống bụi ôm sát.',
    },
    sticks: {
      name: 'Que gỗ',
      use: 'Gạt lớp gel đã mềm mà không làm xước móng.',
      tip: 'Nhẵn, đầu vát dẹt, gói lớn để mỗi que chỉ dùng một lần.',
    },
    wipes: {
      name: 'Bông lau không xơ',
      use: 'Lau móng và cọ mà không để lại sợi trong gel.',
      tip: 'Mềm, thấm tốt, cắt sẵn, đựng trong hộp kín bụi.',
    },
    deskLight: {
      name: 'Đèn bàn làm móng',
      use: 'Cho thấy đúng màu khi làm và khi chụp ảnh.',
      tip: 'Ánh sáng trung tính, CRI trên 90, chỉnh được độ sáng, không nhấp nháy khi quay.',
    },
    armRest: {
      name: 'Gối kê tay',
      use: 'Giữ tay khách ổn định và giúp bạn ngồi thẳng lưng.',
      tip: 'Vỏ lau khử trùng được, bên dưới đặt vừa đèn hơ.',
    },
    footFile: {
      name: 'Dũa gót và mút tách ngón',
      use: 'Làm mịn gót và tách ngón khi làm móng chân.',
      tip: 'Cán thép với miếng nhám dùng một lần, mút tách ngón thay mới cho mỗi khách.',
    },
  },
} satisfies TranslationWithoutPlurals<typeof english>;
